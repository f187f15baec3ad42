import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';
import { NoticeBanner } from './NoticeBanner';
import { SkeletonRows } from './Skeleton';

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'fetchNextPage'
>;

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}

/** The edge of a paged list: a skeleton while there are more pages, or Retry after a failure. */
export function NextPageStatus({
  query,
  errorMessage,
}: {
  query: PagedQuery;
  errorMessage: string;
}) {
  const { t } = useTranslation('common');
  if (!query.hasNextPage) return null;
  if (!query.isFetchNextPageError || query.isFetchingNextPage) {
    return <SkeletonRows rowCount={1} style={styles.status} />;
  }

  return (
    <NoticeBanner
      tone="warning"
      message={errorMessage}
      action={{ label: t('retry'), onPress: () => loadNextPage(query) }}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { marginVertical: spacing.sm },
});
