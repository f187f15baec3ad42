import { useMutation } from '@tanstack/react-query';
import type { PublicUser } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { blockUser, fetchBlockedUsers, unblockUser } from '../../services/block.api';
import { PagedList } from './PagedList';

export function BlockedUsersScreen() {
  const { t } = useTranslation('moderation');

  return (
    <Screen header={<ScreenHeader title={t('blocked.title')} />}>
      <OfflineBanner message={t('blocked.offline')} />
      <PagedList
        queryKey={['blockedUsers']}
        fetchPage={fetchBlockedUsers}
        getItemId={(user) => user.id}
        renderItem={(user) => <BlockedUserRow user={user} />}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState
            illustration="handshake"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: PublicUser }) {
  const { t } = useTranslation(['moderation', 'common']);
  const { apiClient, queryClient } = useRuntime();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const isOnline = useIsOnline();
  const name = useFormatters().formatUserName(user);

  const undoMutation = useMutation({
    mutationFn: () => blockUser(apiClient, user.id),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showErrorToast,
  });
  const unblockMutation = useMutation({
    mutationFn: () => unblockUser(apiClient, user.id),
    onSuccess: () => {
      const undoAction = { label: t('common:undo'), onPress: () => undoMutation.mutate() };
      showToast({ message: t('blocked.unblocked', { name }), actions: [undoAction] });
      return queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={name}
        leading={<Avatar user={user} />}
        trailing={
          <Button
            label={t('blocked.unblock')}
            aria-label={t('blocked.unblockLabel', { name })}
            variant="secondary"
            size="small"
            isLoading={unblockMutation.isPending}
            isDisabled={!isOnline}
            onPress={() => unblockMutation.mutate()}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 5 },
});
