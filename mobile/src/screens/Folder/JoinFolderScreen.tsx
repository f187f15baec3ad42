import { useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFolder } from '../../hooks/useFolders';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchInvitePreview } from '../../services/folder.api';
import { playSuccessHaptic } from '../../utils/haptics';
import { InvitePreviewCard, InvitePreviewSkeleton } from './InvitePreviewCard';
import { useFolderActions } from './useFolderActions';

export function JoinFolderScreen({ route, navigation }: RootScreenProps<'JoinFolder'>) {
  const { inviteCode } = route.params;
  const { t } = useTranslation('sync');
  const { apiClient } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const { joinFolder } = useFolderActions();
  const {
    data: invite,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invitePreview', inviteCode],
    queryFn: () => fetchInvitePreview(apiClient, inviteCode),
    gcTime: 0,
  });
  const joining = useMutation({
    mutationFn: () => joinFolder(inviteCode),
    onSuccess: (folder) => {
      playSuccessHaptic();
      navigation.replace('Folder', { folderId: folder.id });
    },
  });
  const isMember = useFolder(invite?.folderId ?? null) !== undefined && joining.isIdle;

  function renderContent() {
    if (invite) return <InvitePreviewCard invite={invite} isMember={isMember} />;
    if (!error) return <InvitePreviewSkeleton />;
    if (!hasErrorCode(error, 'NOT_FOUND')) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        illustration="link"
        title={t('join.expiredTitle')}
        message={t('join.expiredMessage')}
      >
        <Button
          label={t('detail.backToPlans')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Plans' })}
        />
      </EmptyState>
    );
  }

  const footer = invite && (
    <BottomActionBar direction="column">
      {joining.error && <FieldError message={getErrorMessage(joining.error)} />}
      {isMember ? (
        <Button
          label={t('join.open')}
          onPress={() => navigation.replace('Folder', { folderId: invite.folderId })}
        />
      ) : (
        <Button
          label={t('join.submit')}
          isLoading={joining.isPending}
          onPress={() => joining.mutate()}
        />
      )}
    </BottomActionBar>
  );

  return (
    <Screen isScrollable header={<ScreenHeader title={t('join.title')} />} footer={footer}>
      {renderContent()}
    </Screen>
  );
}
