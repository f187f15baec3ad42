import type { Plan } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Switch } from '../../components/Switch';
import { colors, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDownloadManager, useOfflineStore } from '../../hooks/useOfflineStore';
import type { PlanDownload } from '../../services/offline/downloadRecords';
import { DownloadOffer } from './DownloadOffer';
import { DownloadProgress } from './DownloadProgress';
import { MissingGuidesNotice } from './MissingGuidesNotice';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';
import { StorageLimitBanner } from './StorageLimitBanner';
import { useDownloadTexts } from './useDownloadTexts';

/** The "Download for offline" switch of a plan, with the state of its download. */
export function DownloadRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation('offline');
  const { startDownload, removeDownload } = useDownloadManager();
  const download = useOfflineStore((state) => state.downloads[plan.id]);
  const isOnline = useIsOnline();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function toggleDownload() {
    if (!download) void startDownload(plan.id);
    else if (download.isAvailable) setIsConfirmingRemoval(true);
    else removeDownload(plan.id);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">{t('title')}</AppText>
          {download ? <DownloadStatus download={download} /> : <DownloadOffer plan={plan} />}
        </View>
        <Switch
          label={t('title')}
          isChecked={download !== undefined}
          isDisabled={!download && !isOnline}
          onChange={toggleDownload}
        />
      </View>
      {download && <DownloadProgress planId={plan.id} download={download} />}
      {download?.isAvailable && !download.hasTiles && (
        <AppText variant="footnote" color={colors.textMuted} style={styles.notice}>
          {t('plainMap.notice')}
        </AppText>
      )}
      {download?.status === 'complete' && download.missingGuideCount > 0 && (
        <MissingGuidesNotice count={download.missingGuideCount} />
      )}
      <StorageLimitBanner planId={plan.id} />
      <RemoveDownloadSheet
        plan={plan}
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}

function DownloadStatus({ download }: { download: PlanDownload }) {
  const { icon, color, text } = useDownloadTexts().describeStatus(download);

  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="footnote" color={colors.textMuted} style={styles.statusText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 1, paddingVertical: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flex: 1 },
  notice: { paddingBottom: spacing.md },
});
