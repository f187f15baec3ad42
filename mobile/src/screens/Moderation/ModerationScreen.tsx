import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  fetchModerationCounts,
  fetchOpenCases,
  fetchPendingApplications,
} from '../../services/moderation.api';
import { ApplicationCard } from './ApplicationCard';
import { CaseCard } from './CaseCard';
import { PagedList } from './PagedList';
import { ReviewCardSkeletons } from './ReviewCard';

type QueueName = 'cases' | 'applications';

export function ModerationScreen() {
  const { t } = useTranslation('moderation');
  const { apiClient } = useRuntime();
  const [queueName, setQueueName] = useState<QueueName>('cases');
  const { data: counts } = useQuery({
    queryKey: ['moderation', 'counts'],
    queryFn: () => fetchModerationCounts(apiClient),
    staleTime: 0,
  });

  function createTab(value: QueueName, itemCount: number | undefined) {
    const name = t(`review.${value}.tab`);
    return { value, label: itemCount ? `${name} (${itemCount})` : name };
  }

  const placeholderProps = {
    skeleton: <ReviewCardSkeletons />,
    emptyState: (
      <EmptyState
        illustration={queueName === 'cases' ? 'shield' : 'envelope'}
        title={t(`review.${queueName}.emptyTitle`)}
        message={t(`review.${queueName}.emptyMessage`)}
      />
    ),
  };

  return (
    <Screen header={<ScreenHeader title={t('review.title')} />}>
      <OfflineBanner message={t('review.offline')} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('review.subtitle')}
          options={[
            createTab('cases', counts?.caseCount),
            createTab('applications', counts?.applicationCount),
          ]}
          value={queueName}
          onChange={setQueueName}
        />
      </View>
      {queueName === 'cases' && (
        <PagedList
          queryKey={['moderation', 'cases']}
          fetchPage={fetchOpenCases}
          getItemId={({ id }) => id}
          renderItem={(moderationCase) => <CaseCard moderationCase={moderationCase} />}
          {...placeholderProps}
        />
      )}
      {queueName === 'applications' && (
        <PagedList
          queryKey={['moderation', 'applications']}
          fetchPage={fetchPendingApplications}
          getItemId={({ applicant }) => applicant.id}
          renderItem={(application) => <ApplicationCard application={application} />}
          {...placeholderProps}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
