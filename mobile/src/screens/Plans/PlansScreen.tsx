import type { RowOrAd } from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { SyncStatusBanner } from '../../components/plans/SyncStatusBanner';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { AdCard } from '../../components/sponsorship/AdCard';
import { StaggeredFadeIn } from '../../components/StaggeredFadeIn';
import { radii, spacing } from '../../config/theme';
import { useAdSlots } from '../../hooks/useAdSlots';
import { usePlanList } from '../../hooks/usePlanList';
import { usePlanSync } from '../../hooks/usePlanStore';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useToday } from '../../hooks/useToday';
import { FolderSection } from '../Folder/FolderSection';
import { FeaturedPlanCard } from './FeaturedPlanCard';
import { groupPlans, type PlanListRow } from './groupPlans';
import { NextTripSection } from './NextTripSection';
import { PlanRow } from './PlanRow';
import { PlansEmptyState } from './PlansEmptyState';
import { PlansHeader } from './PlansHeader';

export function PlansScreen() {
  const { plans, status, error, refetch } = usePlanList();
  const today = useToday();
  const { featuredPlan, rows } = useMemo(() => groupPlans(plans, today), [plans, today]);
  const items = useAdSlots(rows, { destinationId: featuredPlan?.destinationId ?? undefined });
  const refreshControl = usePullToRefresh(usePlanSync().refetchAll);

  function renderEmptyList() {
    if (plans.length > 0) return null;
    if (status === 'loading') return <PlansSkeleton />;
    if (status === 'error') return <ErrorState error={error} onRetry={refetch} />;
    return <PlansEmptyState />;
  }

  return (
    <Screen header={<PlansHeader />}>
      <SyncStatusBanner style={styles.banner} />
      <FlatList
        data={items}
        keyExtractor={(item) => (item.type === 'ad' ? item.ad.id : item.row.plan.id)}
        renderItem={({ item, index }) => <PlanListItem item={item} index={index} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {featuredPlan && <FeaturedPlanCard key={featuredPlan.id} plan={featuredPlan} />}
            <FolderSection />
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={plans.length > 0 ? NextTripSection : null}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function PlanListItem({ item, index }: { item: RowOrAd<PlanListRow>; index: number }) {
  const { t } = useTranslation('plans');
  const section = item.type === 'row' && item.row.section;

  return (
    <StaggeredFadeIn index={index} style={styles.item}>
      {section && <SectionHeader title={t(`list.${section}`)} style={styles.sectionHeader} />}
      {item.type === 'ad' ? <AdCard ad={item.ad} /> : <PlanRow plan={item.row.plan} />}
    </StaggeredFadeIn>
  );
}

function PlansSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={208} radius={radii.featureCard} />
      <Skeleton width={110} height={18} style={styles.skeletonHeading} />
      <Skeleton height={80} radius={radii.card} />
      <Skeleton height={80} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  listHeader: { gap: spacing.md },
  item: { marginBottom: spacing.sm },
  sectionHeader: { marginTop: spacing.sm },
  skeletonHeading: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
