import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchDataExport } from '../../services/account.api';

export function ExportDataRow() {
  const { t } = useTranslation('settings');
  const { apiClient, adapters } = useRuntime();
  const isOnline = useIsOnline();
  const showErrorToast = useShowErrorToast();

  async function shareDataExport(): Promise<void> {
    const userData = await fetchDataExport(apiClient);
    const exportDate = formatISO(userData.exportedAt, { representation: 'date' });
    await adapters.fileSharing.shareJsonFile({
      title: t('export.shareTitle'),
      fileName: `wayfinch-data-${exportDate}.json`,
      json: JSON.stringify(userData, null, 2),
    });
  }

  const dataExport = useMutation({ mutationFn: shareDataExport, onError: showErrorToast });
  const onlineSubtitle = t(dataExport.isPending ? 'export.pending' : 'export.detail');

  return (
    <ListRow
      title={t('export.action')}
      subtitle={isOnline ? onlineSubtitle : t('needsConnection')}
      icon="download"
      iconColor={colors.success}
      trailing={dataExport.isPending && <ActivityIndicator aria-hidden color={colors.link} />}
      aria-busy={dataExport.isPending}
      isDisabled={!isOnline || dataExport.isPending}
      onPress={() => dataExport.mutate()}
    />
  );
}
