import type { PostFilter } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useRootNavigation } from '../../../navigation/routes';

interface EmptyFeedProps {
  filter: PostFilter;
  onClearFilter: () => void;
}

export function EmptyFeed({ filter, onClearFilter }: EmptyFeedProps) {
  const { t } = useTranslation('community');
  const navigation = useRootNavigation();
  const { hostStatus } = useCurrentUser();
  const isFiltered = Object.values(filter).some(Boolean);
  const clearButton = isFiltered && (
    <Button label={t('feed.showAll')} variant="secondary" onPress={onClearFilter} />
  );

  if (filter.savedOnly) {
    return (
      <EmptyState
        illustration="bookmark"
        title={t('feed.noSavedTitle')}
        message={t('feed.noSavedMessage')}
      >
        {clearButton}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration="speechBubble"
      accents={['map', 'camera']}
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
    >
      {filter.hostsOnly && hostStatus === 'none' ? (
        <Button
          label={t('profile.becomeHost')}
          icon="shield-checkmark"
          onPress={() => navigation.navigate('HostApplication')}
        />
      ) : (
        <Button
          label={t('feed.writePost')}
          icon="create-outline"
          onPress={() => navigation.navigate('PostComposer')}
        />
      )}
      {clearButton}
    </EmptyState>
  );
}
