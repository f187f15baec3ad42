import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { TextLink } from '../../components/TextLink';
import { colors, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDownloadManager } from '../../hooks/useOfflineStore';
import type { PlanDownload } from '../../services/offline/downloadRecords';
import { useDownloadTexts } from './useDownloadTexts';

const actionByStatus = { downloading: 'pause', paused: 'resume', interrupted: 'retry' } as const;

interface DownloadProgressProps {
  planId: string;
  download: PlanDownload;
}

/** The bar and the controls of an unfinished download. */
export function DownloadProgress({ planId, download }: DownloadProgressProps) {
  const { t } = useTranslation('offline');
  const { startDownload, pauseDownload, removeDownload } = useDownloadManager();
  const { color } = useDownloadTexts().describeStatus(download);
  const isOnline = useIsOnline();
  const { status, progress, isAvailable } = download;
  if (status === 'complete' || status === 'capExceeded' || status === 'diskFull') return null;
  if (isAvailable && !isOnline) return null;

  const action = actionByStatus[status];
  const runAction = () => (action === 'pause' ? pauseDownload(planId) : void startDownload(planId));

  return (
    <View style={styles.row}>
      <ProgressBar label={t('progress')} progress={progress} color={color} style={styles.bar} />
      {isOnline && <TextLink label={t(`actions.${action}`)} onPress={runAction} />}
      {!isAvailable && (
        <TextLink
          label={t('actions.cancel')}
          color={colors.textSecondary}
          onPress={() => removeDownload(planId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: -spacing.xs },
  bar: { flex: 1 },
});
