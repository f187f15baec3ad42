import type { PostSummary } from '@wayfinch/common';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ScalePressable } from '../../../components/ScalePressable';
import { radii, sizes, spacing } from '../../../config/theme';
import { useRootNavigation } from '../../../navigation/routes';
import { PostActions } from './PostActions';
import { PostHeading } from './PostHeading';
import { Recommendation } from './Recommendation';
import { RouteCard } from './RouteCard';

const MAX_TEXT_LINE_COUNT = 5;

export const PostCard = memo(function PostCard({ post }: { post: PostSummary }) {
  const navigation = useRootNavigation();
  const postId = post.id;
  const openPost = () => navigation.navigate('PostDetail', { postId });

  return (
    <Card isPadded={false} style={styles.card}>
      <PostHeading post={post} />
      {post.text !== '' && (
        <ScalePressable role="link" onPress={openPost} style={styles.text}>
          <AppText numberOfLines={MAX_TEXT_LINE_COUNT}>{post.text}</AppText>
        </ScalePressable>
      )}
      {post.route ? (
        <RouteCard postId={postId} route={post.route} onPress={openPost} />
      ) : (
        <Recommendation post={post} />
      )}
      <PostActions
        post={post}
        onCommentsPress={() => navigation.navigate('PostDetail', { postId, opensAtComments: true })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: 2,
    borderRadius: radii.featureCard,
  },
  text: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
