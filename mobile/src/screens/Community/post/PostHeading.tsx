import type { PostSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useShowToast } from '../../../hooks/useShowToast';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { deletePost } from '../../../services/community.api';
import { invalidatePostLists } from '../../../services/communityQueries';
import { AuthoredContentMenu } from '../AuthoredContentMenu';
import { AuthorRow } from '../AuthorRow';

interface PostHeadingProps {
  post: PostSummary;
  /** Called after the post is deleted or its author is blocked. */
  onRemoved?: () => void;
}

export function PostHeading({ post, onRemoved }: PostHeadingProps) {
  const { t } = useTranslation('community');
  const { apiClient, queryClient } = useRuntime();
  const { formatCityName, formatRelativeTime } = useFormatters();
  const showToast = useShowToast();

  async function deleteOwnPost() {
    await deletePost(apiClient, post.id);
    await invalidatePostLists(queryClient, post);
    showToast({ message: t('post.deleted') });
    onRemoved?.();
  }

  return (
    <AuthorRow
      author={post.author}
      caption={`${formatCityName(post.city)} · ${formatRelativeTime(post.createdAt)}`}
      menu={
        <AuthoredContentMenu
          targetType="post"
          content={post}
          onDelete={deleteOwnPost}
          onBlocked={onRemoved}
        />
      }
    />
  );
}
