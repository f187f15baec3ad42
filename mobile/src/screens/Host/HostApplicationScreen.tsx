import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { ApplicationStatus } from './ApplicationStatus';
import { HostIntroduction } from './HostIntroduction';
import { useHostApplication } from './useHostApplication';

export function HostApplicationScreen({ navigation }: RootScreenProps<'HostApplication'>) {
  const { t } = useTranslation('moderation');
  const { data: application, error, refetch } = useHostApplication();
  const refreshControl = usePullToRefresh(() => refetch({ throwOnError: true }));
  const status = application?.status ?? 'none';

  function renderContent() {
    if (application) return <ApplicationStatus application={application} />;
    if (application === null) return <HostIntroduction />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton height={160} radius={radii.featureCard} />
        <Skeleton width="65%" height={26} />
        <Skeleton height={14} />
        <Skeleton height={140} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <>
          <ScreenHeader title={t('host.title')} />
          <OfflineBanner message={t('host.offline')} />
        </>
      }
      footer={
        application !== undefined && (
          <BottomActionBar>
            <Button
              label={t(`host.action.${status}`)}
              variant={status === 'none' || status === 'rejected' ? 'primary' : 'secondary'}
              onPress={() => navigation.navigate('HostForm', { application })}
            />
          </BottomActionBar>
        )
      }
      refreshControl={refreshControl}
      contentStyle={styles.content}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
