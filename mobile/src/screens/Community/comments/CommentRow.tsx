import type { PostComment } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { deleteComment } from '../../../services/community.api';
import { invalidatePost } from '../../../services/communityQueries';
import { AuthoredContentMenu } from '../AuthoredContentMenu';
import { AUTHOR_AVATAR_SIZE, AuthorRow } from '../AuthorRow';

export function CommentRow({ comment }: { comment: PostComment }) {
  const { apiClient, queryClient } = useRuntime();
  const { formatRelativeTime } = useFormatters();

  async function deleteOwnComment() {
    await deleteComment(apiClient, comment.id);
    await invalidatePost(queryClient, comment.postId);
  }

  return (
    <View>
      <AuthorRow
        author={comment.author}
        caption={formatRelativeTime(comment.createdAt)}
        menu={
          <AuthoredContentMenu targetType="comment" content={comment} onDelete={deleteOwnComment} />
        }
      />
      <AppText selectable style={styles.text}>
        {comment.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: 2, marginLeft: AUTHOR_AVATAR_SIZE + spacing.md },
});
