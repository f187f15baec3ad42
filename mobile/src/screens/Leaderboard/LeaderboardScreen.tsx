import { useInfiniteQuery } from '@tanstack/react-query';
import type { LeaderboardEntry, LeaderboardFilter, LeaderboardPage } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { loadNextPage, NextPageStatus } from '../../components/NextPageStatus';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getLeaderboardQuery } from '../../services/passportQueries';
import { EntryList } from './EntryList';
import { LeaderboardFilters } from './LeaderboardFilters';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { OwnRankBar } from './OwnRankBar';
import { PODIUM_STEPS } from './Podium';

/** A user whose rank changed between two requests can be on both pages. */
function mergePages(pages: LeaderboardPage[]): LeaderboardEntry[] {
  const entries = pages.flatMap((page) => page.items);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

export function LeaderboardScreen({ navigation }: RootScreenProps<'Leaderboard'>) {
  const { t } = useTranslation('passport');
  const [filter, setFilter] = useState<LeaderboardFilter>({ scope: 'global', period: 'week' });
  const query = useInfiniteQuery(getLeaderboardQuery(useRuntime().apiClient, filter));
  const isShortScreen = useIsShortScreen();
  const entries = mergePages(query.data?.pages ?? []);
  const ownEntry = query.data?.pages.at(-1)?.currentUser;
  // The friends board always contains the current user.
  const hasNoFriends = filter.scope === 'friends' && entries.length === 1;

  function renderListFooter() {
    if (filter.scope === 'friends' && entries.length <= PODIUM_STEPS.length) {
      return (
        <EmptyState
          illustration="handshake"
          title={t('leaderboard.noFriends.title')}
          message={t('leaderboard.noFriends.message')}
          isCompact={isShortScreen || !hasNoFriends}
        >
          <Button
            label={t('leaderboard.noFriends.action')}
            onPress={() => setFilter({ scope: 'global', period: 'all' })}
          />
        </EmptyState>
      );
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          illustration="trophy"
          title={t('leaderboard.empty.title')}
          message={t(`leaderboard.empty.${filter.period}`)}
          isCompact={isShortScreen}
        >
          <Button
            label={t('empty.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        </EmptyState>
      );
    }
    return <NextPageStatus query={query} errorMessage={t('leaderboard.nextPageFailed')} />;
  }

  function renderBoard() {
    if (query.isPending) return <LeaderboardSkeleton />;
    if (query.isLoadingError) {
      return <ErrorState error={query.error} isCompact={isShortScreen} onRetry={query.refetch} />;
    }
    return (
      <EntryList
        // A new key returns the list to its top.
        key={`${filter.scope}:${filter.period}`}
        entries={hasNoFriends ? [] : entries}
        footer={renderListFooter()}
        onEndReached={() => loadNextPage(query)}
        onRefresh={() => query.refetch({ throwOnError: true })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('leaderboard.title')} />}
      footer={ownEntry && <OwnRankBar entry={ownEntry} />}
    >
      <OfflineBanner message={t('leaderboard.offline')} />
      <LeaderboardFilters filter={filter} onChange={setFilter} />
      {renderBoard()}
    </Screen>
  );
}
