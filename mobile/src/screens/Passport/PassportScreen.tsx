import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Passport } from '@wayfinch/common';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryBanner } from '../../components/RetryBanner';
import { Screen } from '../../components/Screen';
import { LargeTitleHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRootNavigation } from '../../navigation/routes';
import { buildStampRows, type StampListRow } from './buildStampRows';
import { CountryHeader } from './CountryHeader';
import { EmptyStamps } from './EmptyStamps';
import { MilestoneBadges } from './MilestoneBadges';
import { PassportCard } from './PassportCard';
import { PassportSkeleton } from './PassportSkeleton';
import { StampPermissionBanner } from './StampPermissionBanner';
import { StampRow } from './StampRow';
import { usePassport } from './usePassport';

export function PassportScreen() {
  const { t } = useTranslation('passport');
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { passport, error, refetch } = usePassport();

  const headerActions = (
    <>
      <IconButton
        icon="podium-outline"
        label={t('leaderboard.title')}
        onPress={() => navigation.navigate('Leaderboard')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen header={<LargeTitleHeader title={t('title')} actions={headerActions} />}>
      <OfflineBanner message={t('offline')} />
      {passport && error && isOnline && (
        <RetryBanner error={error} onRetry={refetch} style={styles.banner} />
      )}
      {passport ? (
        <PassportList passport={passport} onRefresh={refetch} />
      ) : (
        <View style={styles.placeholder}>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <PassportSkeleton />}
        </View>
      )}
    </Screen>
  );
}

function renderRow({ item: row, index }: ListRenderItemInfo<StampListRow>) {
  if (row.type === 'stamps') return <StampRow stamps={row.stamps} rowIndex={index} />;
  return <CountryHeader countryCode={row.countryCode} stampCount={row.stampCount} />;
}

interface PassportListProps {
  passport: Passport;
  onRefresh: () => Promise<unknown>;
}

function PassportList({ passport, onRefresh }: PassportListProps) {
  const rows = useMemo(() => buildStampRows(passport.stamps), [passport.stamps]);
  const refreshControl = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<StampListRow>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <StampPermissionBanner />
          <PassportCard passport={passport} />
          {rows.length === 0 && <EmptyStamps />}
          <MilestoneBadges badges={passport.badges} />
        </View>
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  placeholder: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.sm },
});
