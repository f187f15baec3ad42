import { useInfiniteQuery } from '@tanstack/react-query';
import { isImportActive } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RetryBanner } from '../../components/RetryBanner';
import { SkeletonRows } from '../../components/Skeleton';
import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchImports, IMPORT_LIST_QUERY_KEY } from '../../services/import.api';
import { SourceTile } from './SourceTile';
import { IMPORT_POLL_INTERVAL_MS } from './useImportJob';
import { useImportTexts } from './useImportTexts';

const PAGE_SIZE = 10;

function useImportPages() {
  const { apiClient } = useRuntime();
  return useInfiniteQuery({
    queryKey: IMPORT_LIST_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      fetchImports(apiClient, { cursor: pageParam || undefined, limit: PAGE_SIZE }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(isImportActive) ? IMPORT_POLL_INTERVAL_MS : false,
  });
}

export function RecentImports() {
  const { t } = useTranslation('import');
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { formatRelativeTime } = useFormatters();
  const { getTitle, describeStatus } = useImportTexts();
  const query = useImportPages();
  const jobs = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (query.isPending) return <SkeletonRows rowCount={2} style={styles.list} />;

  return (
    <>
      {jobs.length > 0 && (
        <ListGroup title={t('recent.title')} style={styles.list}>
          {jobs.map((job) => (
            <ListRow
              key={job.id}
              title={getTitle(job)}
              subtitle={`${describeStatus(job)} · ${formatRelativeTime(job.createdAt)}`}
              leading={<SourceTile platform={job.platform} size={36} />}
              onPress={() => navigation.navigate('ImportJob', { jobId: job.id })}
            />
          ))}
        </ListGroup>
      )}
      {query.isError && isOnline && <RetryBanner error={query.error} onRetry={query.refetch} />}
      {query.hasNextPage && (
        <Button
          label={t('recent.showOlder')}
          variant="ghost"
          isLoading={query.isFetchingNextPage}
          isDisabled={!isOnline}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.md },
});
