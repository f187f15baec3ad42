import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlanStore, usePlanSync } from '../../hooks/usePlanStore';
import { NoticeBanner } from '../NoticeBanner';

/** Counts the edits that wait for the API and those that it rejected. */
export function SyncStatusBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('sync');
  const { flushMutationQueue } = usePlanSync();
  const isOnline = useIsOnline();
  const waitingCount = usePlanStore((state) =>
    state.isSyncDelayed || !isOnline ? state.unsyncedCount : 0,
  );
  const rejectionCount = usePlanStore((state) => state.rejections.length);
  const setRejectionListOpen = usePlanStore((state) => state.setRejectionListOpen);
  const syncAction = { label: t('waiting.syncNow'), onPress: () => void flushMutationQueue() };

  return (
    <>
      {waitingCount > 0 && (
        <NoticeBanner
          icon="cloud-upload"
          message={t('waiting.message', { count: waitingCount })}
          action={isOnline ? syncAction : undefined}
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
