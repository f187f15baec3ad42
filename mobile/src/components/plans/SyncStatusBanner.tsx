import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlanStore, usePlanSync } from '../../hooks/usePlanStore';
import { NoticeBanner } from '../NoticeBanner';
import { OfflineBanner } from '../OfflineBanner';

interface SyncStatusBannerProps {
  /** Shown while offline with no waiting edit. */
  offlineMessage?: string;
  style: StyleProp<ViewStyle>;
}

/** The offline banner, and the counts of the edits that wait for the API or that it rejected. */
export function SyncStatusBanner({ offlineMessage, style }: SyncStatusBannerProps) {
  const { t } = useTranslation('sync');
  const { flushMutationQueue } = usePlanSync();
  const isOnline = useIsOnline();
  const waitingCount = usePlanStore((state) =>
    state.isSyncDelayed || !isOnline ? state.unsyncedCount : 0,
  );
  const rejectionCount = usePlanStore((state) => state.rejections.length);
  const setRejectionListOpen = usePlanStore((state) => state.setRejectionListOpen);
  const syncAction = { label: t('waiting.syncNow'), onPress: () => void flushMutationQueue() };
  const waitingMessage = t('waiting.message', { count: waitingCount });

  return (
    <>
      <OfflineBanner
        message={waitingCount > 0 ? t('waiting.offline', { waitingMessage }) : offlineMessage}
        style={style}
      />
      {isOnline && waitingCount > 0 && (
        <NoticeBanner
          icon="cloud-upload"
          message={waitingMessage}
          action={syncAction}
          style={style}
        />
      )}
      {rejectionCount > 0 && (
        <NoticeBanner
          tone="error"
          message={t('rejected.banner', { count: rejectionCount })}
          action={{ label: t('rejected.review'), onPress: () => setRejectionListOpen(true) }}
          style={style}
        />
      )}
    </>
  );
}
