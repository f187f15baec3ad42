import type { PlanSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useDownloadManager } from '../../hooks/useOfflineStore';

interface RemoveDownloadSheetProps extends SheetControlProps {
  plan: Pick<PlanSummary, 'id' | 'title'>;
}

export function RemoveDownloadSheet({ plan, isOpen, onClose }: RemoveDownloadSheetProps) {
  const { t } = useTranslation('offline', { keyPrefix: 'removal' });
  const { removeDownload } = useDownloadManager();

  function confirmRemoval() {
    onClose();
    removeDownload(plan.id);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('title')}
      message={t('message', { title: plan.title })}
      confirmLabel={t('confirm')}
      isDestructive
      onConfirm={confirmRemoval}
    />
  );
}
