import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PostComment } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RetryBanner } from '../../../components/RetryBanner';
import { SkeletonRows } from '../../../components/Skeleton';
import { CommentRow } from './CommentRow';

export function CommentList({ query }: { query: UseInfiniteQueryResult<PostComment[]> }) {
  const { t } = useTranslation('community', { keyPrefix: 'comments' });
  const { data: comments, error } = query;
  const loadEarlierPage = () => void query.fetchNextPage();

  if (!comments && error) return <RetryBanner error={error} onRetry={query.refetch} />;
  if (!comments) return <SkeletonRows rowCount={2} />;
  if (comments.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="speechBubble"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }

  return (
    <>
      {query.isFetchNextPageError && <RetryBanner error={error} onRetry={loadEarlierPage} />}
      {query.hasNextPage && !query.isFetchNextPageError && (
        <Button
          label={t('showEarlier')}
          variant="secondary"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={loadEarlierPage}
        />
      )}
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
    </>
  );
}
