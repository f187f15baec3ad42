import { MAX_OFFLINE_STORAGE_BYTES, type PlanSummary } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, spacing } from '../../config/theme';
import { useOfflineStore } from '../../hooks/useOfflineStore';
import { usePlanStore } from '../../hooks/usePlanStore';
import type { PlanDownload } from '../../services/offline/downloadRecords';
import { ClearCacheRow } from './ClearCacheRow';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';
import { useDownloadTexts } from './useDownloadTexts';

/** The Settings group with the storage used, each download, and "Clear cache". */
export function OfflineStorageSection() {
  const { t } = useTranslation('offline', { keyPrefix: 'storage' });
  const { formatSize, maxSize } = useDownloadTexts();
  const plans = usePlanStore((state) => state.summaries);
  const downloadsByPlanId = useOfflineStore((state) => state.downloads);
  const downloads = Object.values(downloadsByPlanId);
  const usedBytes = downloads.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

  return (
    <ListGroup title={t('title')} footnote={downloads.length === 0 ? t('empty') : undefined}>
      <View>
        <ListRow
          title={t('used')}
          subtitle={t('usage', { size: formatSize(usedBytes), maxSize })}
          icon="phone-portrait"
          iconColor={colors.accent}
        />
        <ProgressBar
          label={t('used')}
          progress={usedBytes / MAX_OFFLINE_STORAGE_BYTES}
          style={styles.bar}
        />
      </View>
      {plans.map((plan) => {
        const download = downloadsByPlanId[plan.id];
        return download && <StoredPlanRow key={plan.id} plan={plan} download={download} />;
      })}
      <ClearCacheRow />
    </ListGroup>
  );
}

function StoredPlanRow({ plan, download }: { plan: PlanSummary; download: PlanDownload }) {
  const { t } = useTranslation('offline');
  const { icon, color, text } = useDownloadTexts().describeStatus(download);
  const [isConfirming, setIsConfirming] = useState(false);

  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={t('removal.label', { title: plan.title })}
      variant="ghost"
      iconColor={colors.textMuted}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      <ListRow
        title={plan.title}
        subtitle={text}
        icon={icon}
        iconColor={color}
        trailing={removeButton}
      />
      <RemoveDownloadSheet
        plan={plan}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.lg },
});
