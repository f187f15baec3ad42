import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { hasErrorCode, type Post } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryBanner } from '../../components/RetryBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { colors, spacing } from '../../config/theme';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getCommentListQuery, getPostQuery } from '../../services/communityQueries';
import { loadNextPage, NextPageStatus } from '../Assistant/NextPageStatus';
import { CommentComposer } from './comments/CommentComposer';
import { CommentRow } from './comments/CommentRow';
import { useScrollToComments } from './comments/useScrollToComments';
import { LoadFailure } from './LoadFailure';
import { CopyRouteButton } from './post/CopyRouteButton';
import { PostActions } from './post/PostActions';
import { PostHeading } from './post/PostHeading';
import { PostSkeleton } from './post/PostSkeleton';
import { Recommendation } from './post/Recommendation';
import { RouteItinerary } from './post/RouteItinerary';
import { useRefreshControl } from './useRefreshControl';

export function PostDetailScreen({ route }: RootScreenProps<'PostDetail'>) {
  const { t } = useTranslation('community');
  const { apiClient } = useRuntime();
  const { postId, opensAtComments = false } = route.params;
  const { data: post, error, refetch } = useQuery(getPostQuery(apiClient, postId));
  const commentsQuery = useInfiniteQuery(getCommentListQuery(apiClient, postId));
  const refreshControl = useRefreshControl();
  const { listRef, measureHeader, scrollToComments } = useScrollToComments(
    opensAtComments && commentsQuery.isSuccess,
  );
  const header = <ScreenHeader title={post && t(`types.${post.type}`)} />;

  if (!post || hasErrorCode(error, 'NOT_FOUND')) {
    return (
      <Screen header={header} isScrollable>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <PostSkeleton cardCount={1} />}
      </Screen>
    );
  }

  function renderNoComments() {
    if (commentsQuery.isPending) return <SkeletonRows rowCount={2} />;
    if (commentsQuery.isError) {
      return <RetryBanner error={commentsQuery.error} onRetry={commentsQuery.refetch} />;
    }
    return (
      <EmptyState
        isCompact
        illustration="speechBubble"
        title={t('comments.emptyTitle')}
        message={t('comments.emptyMessage')}
      />
    );
  }

  return (
    <Screen header={header} footer={<CommentComposer postId={postId} onSent={scrollToComments} />}>
      <OfflineBanner message={t('offline.banner')} />
      <FlatList
        ref={listRef}
        data={commentsQuery.data}
        renderItem={({ item: comment }) => <CommentRow comment={comment} />}
        ListHeaderComponent={
          <View onLayout={measureHeader}>
            <PostContent post={post} onCommentsPress={scrollToComments} />
            <SectionHeader title={t('comments.title')} style={styles.commentsTitle} />
          </View>
        }
        ListEmptyComponent={renderNoComments()}
        ListFooterComponent={
          <NextPageStatus query={commentsQuery} errorMessage={t('comments.olderFailed')} />
        }
        onEndReached={() => loadNextPage(commentsQuery)}
        refreshControl={refreshControl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function PostContent({ post, onCommentsPress }: { post: Post; onCommentsPress: () => void }) {
  const navigation = useRootNavigation();

  return (
    <View style={styles.post}>
      <PostHeading post={post} onRemoved={() => navigation.goBack()} />
      {post.text !== '' && (
        <AppText variant="bodyLarge" selectable>
          {post.text}
        </AppText>
      )}
      {post.route && post.planSnapshot ? (
        <RouteItinerary
          overview={post.route}
          stops={post.planSnapshot}
          action={<CopyRouteButton postId={post.id} size="medium" />}
        />
      ) : (
        <Recommendation post={post} />
      )}
      <PostActions post={post} onCommentsPress={onCommentsPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  post: { gap: spacing.md, paddingBottom: spacing.xs },
  commentsTitle: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
