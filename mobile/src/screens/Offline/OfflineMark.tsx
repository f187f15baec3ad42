import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, spacing } from '../../config/theme';
import { useOfflineStore } from '../../hooks/useOfflineStore';
import type { PlanDownload } from '../../services/offline/downloadRecords';
import { getPercent } from './useDownloadTexts';

const markIcons = {
  available: { name: 'cloud-done', color: colors.cardSuccess },
  downloading: { name: 'cloud-download', color: colors.cardLink },
  unfinished: { name: 'pause-circle', color: colors.cardWarning },
} as const;

function getMarkType({ isAvailable, status }: PlanDownload): keyof typeof markIcons {
  if (isAvailable) return 'available';
  return status === 'downloading' ? 'downloading' : 'unfinished';
}

/** Marks a downloaded plan on a white card. */
export function OfflineMark({ planId }: { planId: string }) {
  const { t } = useTranslation('offline');
  const download = useOfflineStore((state) => state.downloads[planId]);
  if (!download) return null;

  const markType = getMarkType(download);
  return (
    <View style={styles.mark}>
      <Icon {...markIcons[markType]} size={15} />
      <AppText variant="caption" color={colors.cardTextMuted}>
        {t(`mark.${markType}`, { percent: getPercent(download) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
