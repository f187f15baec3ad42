import { computePlanDay, createRouteResult, type Plan, type PlanDay } from '@wayfinch/common';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { PlanActionBar } from '../../components/plans/PlanActionBar';
import { PlanLoader } from '../../components/plans/PlanLoader';
import { Screen } from '../../components/Screen';
import { FloatingHeader } from '../../components/ScreenHeader';
import { colors, radii, sizes } from '../../config/theme';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { playSuccessHaptic } from '../../utils/haptics';
import { RouteMapArea } from './RouteMapArea';
import { RoutePanel } from './RoutePanel';
import {
  CurrentRouteSummary,
  OptimalRouteSummary,
  PendingRouteSummary,
  ShorterRouteSummary,
} from './RouteSummary';
import { useOptimizedDay } from './useOptimizedDay';

export function RouteScreen(screenProps: RootScreenProps<'Route'>) {
  return (
    <PlanLoader
      planId={screenProps.route.params.planId}
      renderPlan={(plan) => <RouteView {...screenProps} plan={plan} />}
    />
  );
}

function RouteView({ plan, route, navigation }: RootScreenProps<'Route'> & { plan: Plan }) {
  const { dayNumber, shouldOptimize = false } = route.params;
  const { t } = useTranslation(['route', 'common']);
  const { clock } = useRuntime().adapters;
  const editWithUndo = useUndoableEdit(plan.id);
  const day = useMemo(() => computePlanDay(plan, dayNumber), [plan, dayNumber]);
  const { data: optimizedDay, isLoading } = useOptimizedDay(plan, day, shouldOptimize);
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);
  const [areLegsExpanded, setAreLegsExpanded] = useState(false);
  const isAlreadyOptimal = optimizedDay === null;
  const closeScreen = () => navigation.goBack();

  // The card of a stop and the expanded legs together would leave no room for the map.
  function selectStop(stopId: string | null) {
    setSelectedStopId(stopId);
    if (stopId) setAreLegsExpanded(false);
  }

  function handleLegsExpandedChange(isExpanded: boolean) {
    setAreLegsExpanded(isExpanded);
    setSelectedStopId(null);
  }

  function acceptRoute(acceptedDay: PlanDay) {
    // Prevents optimizing the accepted order again during the closing transition.
    navigation.setParams({ shouldOptimize: false });
    closeScreen();
    editWithUndo(
      { type: 'acceptRoute', routeResult: createRouteResult(acceptedDay, clock.now()) },
      t('accepted'),
    );
    playSuccessHaptic();
  }

  function renderSummary() {
    if (optimizedDay) return <ShorterRouteSummary day={day} optimizedDay={optimizedDay} />;
    if (isAlreadyOptimal) return <OptimalRouteSummary day={day} />;
    return isLoading ? <PendingRouteSummary day={day} /> : <CurrentRouteSummary day={day} />;
  }

  function renderFooter() {
    if (optimizedDay) {
      return (
        <BottomActionBar style={styles.actionBar}>
          <Button label={t('revert')} variant="secondary" onPress={closeScreen} />
          <Button
            label={t('accept')}
            onPress={() => acceptRoute(optimizedDay)}
            style={styles.acceptButton}
          />
        </BottomActionBar>
      );
    }
    if (isLoading || isAlreadyOptimal) {
      return (
        <BottomActionBar style={styles.actionBar}>
          <Button
            label={t(isLoading ? 'common:cancel' : 'common:done')}
            variant={isLoading ? 'secondary' : 'primary'}
            onPress={closeScreen}
          />
        </BottomActionBar>
      );
    }
    return (
      <PlanActionBar
        plan={plan}
        day={day}
        onOptimize={() => navigation.setParams({ shouldOptimize: true })}
      >
        <Button label={t('common:done')} onPress={closeScreen} />
      </PlanActionBar>
    );
  }

  return (
    <Screen isFullBleed footer={renderFooter()}>
      <RouteHeader day={day} />
      <RouteMapArea
        day={optimizedDay ?? day}
        previousDay={optimizedDay ? day : null}
        selectedStopId={selectedStopId}
        onSelectStop={selectStop}
      />
      <RoutePanel
        day={optimizedDay ?? day}
        isExpanded={areLegsExpanded}
        onExpandedChange={handleLegsExpandedChange}
      >
        {renderSummary()}
      </RoutePanel>
    </Screen>
  );
}

function RouteHeader({ day }: { day: PlanDay }) {
  const { t } = useTranslation('plans');
  const { formatDayName } = usePlanTexts();

  return (
    <FloatingHeader backVariant="frosted">
      <View style={styles.titlePill}>
        <AppText variant="label" numberOfLines={1}>
          {`${formatDayName(day.dayNumber)} · ${t('stopCount', { count: day.stops.length })}`}
        </AppText>
      </View>
    </FloatingHeader>
  );
}

const styles = StyleSheet.create({
  actionBar: { backgroundColor: colors.surface },
  acceptButton: { minWidth: 190 },
  titlePill: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.frosted,
  },
});
