import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Page } from '@wayfinch/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { loadNextPage, NextPageStatus } from '../../components/NextPageStatus';
import { spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ApiClient } from '../../services/apiClient';

interface PagedListProps<Item> {
  /** Pulling down refetches every query that shares the first element. */
  queryKey: QueryKey;
  fetchPage: (apiClient: ApiClient, cursor: string | undefined) => Promise<Page<Item>>;
  getItemId: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

export function PagedList<Item>({
  queryKey,
  fetchPage,
  getItemId,
  renderItem,
  skeleton,
  emptyState,
}: PagedListProps<Item>) {
  const { t } = useTranslation('moderation');
  const { apiClient, queryClient } = useRuntime();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: string | undefined }) => fetchPage(apiClient, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
  const refreshControl = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: queryKey.slice(0, 1) }, { throwOnError: true }),
  );

  function renderEmptyList() {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return query.isPending ? skeleton : emptyState;
  }

  return (
    <FlatList
      data={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={getItemId}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={<NextPageStatus query={query} errorMessage={t('nextPageFailed')} />}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
