import type { LeaderboardEntry } from '@wayfinch/common';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { EntryRow } from './EntryRow';
import { isOnPodium, Podium } from './Podium';

interface EntryListProps {
  entries: LeaderboardEntry[];
  footer: ReactElement;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

export function EntryList({ entries, footer, onEndReached, onRefresh }: EntryListProps) {
  const refreshControl = usePullToRefresh(onRefresh);
  const rowEntries = entries.filter((entry) => !isOnPodium(entry));

  return (
    <FlatList
      data={rowEntries}
      renderItem={({ item: entry, index }) => (
        <EntryRow entry={entry} isFirst={index === 0} isLast={index === rowEntries.length - 1} />
      )}
      ListHeaderComponent={entries.some(isOnPodium) ? <Podium entries={entries} /> : null}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: { flexGrow: 1 },
});
