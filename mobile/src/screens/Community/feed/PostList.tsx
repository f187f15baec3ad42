import { useScrollToTop } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { AdContext, PostFilter, PostSummary, RowOrAd } from '@wayfinch/common';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { loadNextPage, NextPageStatus } from '../../../components/NextPageStatus';
import { AdCard } from '../../../components/sponsorship/AdCard';
import { spacing } from '../../../config/theme';
import { useAdSlots } from '../../../hooks/useAdSlots';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getPostListQuery } from '../../../services/communityQueries';
import { LoadFailure } from '../LoadFailure';
import { PostCard } from '../post/PostCard';
import { PostSkeleton } from '../post/PostSkeleton';
import { useRefreshControl } from '../useRefreshControl';

interface PostListProps {
  filter: PostFilter;
  /** Null shows no ads. */
  adContext: AdContext | null;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A route card holds a map view, so few cards stay mounted. */
const VIRTUALIZATION_PROPS = { initialNumToRender: 3, maxToRenderPerBatch: 3, windowSize: 5 };

function renderItem({ item }: { item: RowOrAd<PostSummary> }) {
  return item.type === 'ad' ? <AdCard ad={item.ad} /> : <PostCard post={item.row} />;
}

export function PostList({ filter, adContext, header, emptyState }: PostListProps) {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const postsQuery = useInfiniteQuery(getPostListQuery(useRuntime().apiClient, filter));
  const items = useAdSlots(postsQuery.data ?? [], adContext);
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlatList<RowOrAd<PostSummary>>>(null);
  useScrollToTop(listRef);

  function renderEmptyList() {
    if (!isOnline || postsQuery.isError) {
      return <LoadFailure error={postsQuery.error} onRetry={postsQuery.refetch} />;
    }
    return postsQuery.isPending ? <PostSkeleton cardCount={2} /> : emptyState;
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'ad' ? item.ad.id : item.row.id)}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        <NextPageStatus query={postsQuery} errorMessage={t('feed.olderFailed')} />
      }
      onEndReached={() => loadNextPage(postsQuery)}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      {...VIRTUALIZATION_PROPS}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
