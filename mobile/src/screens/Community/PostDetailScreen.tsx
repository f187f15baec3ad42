import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { hasErrorCode, type Post } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../config/theme';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getCommentListQuery, getPostQuery } from '../../services/communityQueries';
import { CommentComposer } from './comments/CommentComposer';
import { CommentList } from './comments/CommentList';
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
  const { scrollRef, onLayout, scrollToComments, scrollToNextComment } = useScrollToComments(
    opensAtComments,
    commentsQuery.isSuccess,
  );
  const header = <ScreenHeader title={post && t(`types.${post.type}`)} />;

  if (!post || hasErrorCode(error, 'NOT_FOUND')) {
    return (
      <Screen header={header} isScrollable>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <PostSkeleton cardCount={1} />}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<CommentComposer postId={postId} onSent={scrollToNextComment} />}
    >
      <OfflineBanner message={t('offline.banner')} />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PostContent post={post} onCommentsPress={scrollToComments} />
        <View onLayout={onLayout} style={styles.comments}>
          <SectionHeader title={t('comments.title')} />
          <CommentList query={commentsQuery} />
        </View>
      </ScrollView>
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
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  post: { gap: spacing.md, paddingBottom: spacing.xs },
  comments: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
