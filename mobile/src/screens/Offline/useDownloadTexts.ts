import { MAX_OFFLINE_STORAGE_BYTES } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PlanDownload } from '../../services/offline/downloadRecords';
import { formatMegabytes } from '../../utils/formatMegabytes';

const statusAppearances = {
  downloading: { icon: 'cloud-download', color: colors.accent },
  updating: { icon: 'cloud-download', color: colors.accent },
  paused: { icon: 'pause-circle', color: colors.textMuted },
  waiting: { icon: 'cloud-offline', color: colors.textMuted },
  interrupted: { icon: 'warning', color: colors.warning },
  outdated: { icon: 'warning', color: colors.warning },
  complete: { icon: 'cloud-done', color: colors.success },
} as const;

function getDisplayedStatus({ status, isAvailable }: PlanDownload, isOnline: boolean) {
  if (status === 'capExceeded' || status === 'diskFull') return 'outdated';
  if (status === 'complete' || status === 'paused') return status;
  if (!isOnline) return 'waiting';
  return status === 'downloading' && isAvailable ? 'updating' : status;
}

export function getPercent({ progress }: PlanDownload): number {
  return Math.floor(progress * 100);
}

export function useDownloadTexts() {
  const { t, i18n } = useTranslation('offline');
  const isOnline = useIsOnline();
  const formatSize = (sizeBytes: number) => formatMegabytes(sizeBytes, i18n.language);

  function describeStatus(download: PlanDownload) {
    const status = getDisplayedStatus(download, isOnline);
    const values = { percent: getPercent(download), size: formatSize(download.sizeBytes) };
    return { ...statusAppearances[status], text: t(`status.${status}`, values) };
  }

  return { formatSize, describeStatus, maxSize: formatSize(MAX_OFFLINE_STORAGE_BYTES) };
}
