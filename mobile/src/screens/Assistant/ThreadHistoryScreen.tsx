import { useInfiniteQuery } from '@tanstack/react-query';
import type { Thread } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { loadNextPage, NextPageStatus } from '../../components/NextPageStatus';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { colors, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getThreadListQuery } from '../../services/assistantQueries';
import { ThreadActions } from './ThreadActions';

export function ThreadHistoryScreen({ navigation, route }: RootScreenProps<'ThreadHistory'>) {
  const { t } = useTranslation('assistant');
  const threadsQuery = useInfiniteQuery({
    ...getThreadListQuery(useRuntime().apiClient),
    staleTime: 0,
  });

  function renderEmptyList() {
    if (threadsQuery.isPending) return <SkeletonRows />;
    if (threadsQuery.isError)
      return <ErrorState error={threadsQuery.error} onRetry={threadsQuery.refetch} />;
    return (
      <EmptyState
        illustration="speechBubble"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('history.title')} />}
      footer={
        <BottomActionBar>
          <Button
            label={t('history.newChat')}
            icon="add"
            onPress={() =>
              navigation.popTo('Assistant', { threadId: createUuid(), isNewThread: true })
            }
          />
        </BottomActionBar>
      }
    >
      <OfflineBanner message={t('offline')} />
      <FlatList
        data={threadsQuery.data?.pages.flatMap((page) => page.items)}
        renderItem={({ item: thread }) => (
          <ThreadRow
            thread={thread}
            isCurrent={thread.id === route.params.currentThreadId}
            onPress={() => navigation.popTo('Assistant', { threadId: thread.id })}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          <NextPageStatus query={threadsQuery} errorMessage={t('history.olderFailed')} />
        }
        onEndReached={() => loadNextPage(threadsQuery)}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

interface ThreadRowProps {
  thread: Thread;
  isCurrent: boolean;
  onPress: () => void;
}

function ThreadRow({ thread, isCurrent, onPress }: ThreadRowProps) {
  const { t } = useTranslation('assistant');
  const { formatRelativeTime } = useFormatters();
  const title = thread.title ?? t('history.newChat');
  const updateTime = formatRelativeTime(thread.updatedAt);

  return (
    <Card isPadded={false} style={[styles.card, isCurrent && styles.currentCard]}>
      <ListRow
        icon={thread.planId ? 'bookmark' : 'chatbubble-ellipses'}
        iconColor={thread.planId ? colors.accent : colors.link}
        title={title}
        subtitle={isCurrent ? `${t('history.current')} · ${updateTime}` : updateTime}
        hasChevron={false}
        onPress={onPress}
        style={styles.row}
      />
      <ThreadActions threadId={thread.id} title={title} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  currentCard: { borderColor: colors.primary },
  row: { flex: 1, paddingLeft: 14, paddingVertical: 10 },
});
