import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useDownloadManager } from '../../hooks/useOfflineStore';
import { usePlanSync } from '../../hooks/usePlanStore';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Deletes what can be fetched again. The mutation queue stays. */
export function ClearCacheRow() {
  const { t } = useTranslation('offline', { keyPrefix: 'clearCache' });
  const { queryClient } = useRuntime();
  const { removeAllDownloads } = useDownloadManager();
  const { clearPlanCache } = usePlanSync();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearCache(): Promise<void> {
    clearPlanCache();
    queryClient.removeQueries({ type: 'inactive' });
    await Promise.all([removeAllDownloads(), Image.clearDiskCache()]);
  }

  const clearing = useMutation({
    mutationFn: clearCache,
    onSuccess: () => showToast({ message: t('done'), tone: 'success' }),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow title={t('action')} icon="trash-bin" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        isDestructive
        isLoading={clearing.isPending}
        onConfirm={() => clearing.mutate()}
      />
    </>
  );
}
