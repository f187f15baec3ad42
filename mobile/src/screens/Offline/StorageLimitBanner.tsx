import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoticeBanner } from '../../components/NoticeBanner';
import { radii, spacing } from '../../config/theme';
import { useDownloadManager, useOfflineStore } from '../../hooks/useOfflineStore';
import { useDownloadTexts } from './useDownloadTexts';

/** Says which limit refused the download of `planId`, or blocks its update. */
export function StorageLimitBanner({ planId }: { planId: string }) {
  const { t } = useTranslation('offline');
  const { maxSize } = useDownloadTexts();
  const { startDownload, dismissRefusal } = useDownloadManager();
  const refusal = useOfflineStore((state) => state.refusal);
  const status = useOfflineStore((state) => state.downloads[planId]?.status);
  const isRefused = refusal?.planId === planId;
  const limit = isRefused ? refusal.limit : status;
  if (limit !== 'capExceeded' && limit !== 'diskFull') return null;

  const retryAction = { label: t('actions.retry'), onPress: () => void startDownload(planId) };

  return (
    <NoticeBanner
      tone={isRefused ? 'error' : 'warning'}
      title={t(`limit.${limit}.title`, { maxSize })}
      message={t(`limit.${limit}.message`)}
      action={isRefused ? undefined : retryAction}
      onDismiss={isRefused ? dismissRefusal : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md, borderRadius: radii.tile },
});
