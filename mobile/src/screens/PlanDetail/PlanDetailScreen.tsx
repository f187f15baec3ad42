import type { Plan, Stop } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlanActionBar } from '../../components/plans/PlanActionBar';
import { PlanLoader } from '../../components/plans/PlanLoader';
import { SyncStatusBanner } from '../../components/plans/SyncStatusBanner';
import { Screen } from '../../components/Screen';
import { colors, radii, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { PlanCredit } from '../Community/PlanCredit';
import { StartTripButton } from '../Trip/StartTripButton';
import { AddStopSheet } from './AddStopSheet';
import { DayActions } from './DayActions';
import { DayDeparture, DayReturn } from './DayEndpoints';
import { DaySettingsRow } from './DaySettingsRow';
import { DayTabs } from './DayTabs';
import { PlanMapHeader } from './PlanMapHeader';
import { PlanTitleBlock } from './PlanTitleBlock';
import { PlanToolbar } from './PlanToolbar';
import { StopEditor } from './StopEditor';
import { StopList } from './StopList';
import { TravelCard } from './TravelCard';
import { usePlanCenter } from './usePlanCenter';
import { useSelectedDay } from './useSelectedDay';

/** Lets the end of the list scroll clear of a toast. */
const LIST_BOTTOM_PADDING = 76;

export function PlanDetailScreen({ route }: RootScreenProps<'PlanDetail'>) {
  const { planId, initialDayNumber } = route.params;
  return (
    <PlanLoader
      planId={planId}
      renderPlan={(plan) => (
        <PlanDetail key={plan.id} plan={plan} initialDayNumber={initialDayNumber} />
      )}
    />
  );
}

function PlanDetail({ plan, initialDayNumber }: { plan: Plan; initialDayNumber?: number | null }) {
  const { t } = useTranslation('plans');
  const navigation = useRootNavigation();
  const { days, ideas, selectedDay: day, selectDay } = useSelectedDay(plan, initialDayNumber);
  const isShortScreen = useIsShortScreen();
  const center = usePlanCenter(plan, day);
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);
  const [editedStop, setEditedStop] = useState<Stop | null>(null);
  const [isAddingStop, setIsAddingStop] = useState(false);

  const dayReference = { planId: plan.id, dayNumber: day.dayNumber };
  const openRoute =
    day.stops.length > 0 ? () => navigation.navigate('Route', dayReference) : undefined;
  const optimizeRoute = () =>
    navigation.navigate('Route', { ...dayReference, shouldOptimize: true });
  const openStopPicker = () => setIsAddingStop(true);

  // On a short screen the card follows the stops, which it would otherwise push out of view.
  const travelCard = <TravelCard plan={plan} days={days} selectedDay={day} />;
  const listHeader = (
    <View>
      <View style={styles.controls}>
        <PlanTitleBlock plan={plan} />
        {plan.credit && <PlanCredit credit={plan.credit} />}
        <SyncStatusBanner offlineMessage={t('detail.offline')} style={styles.banner} />
        <DayTabs
          plan={plan}
          days={[...days, ideas]}
          selectedDayNumber={day.dayNumber}
          onSelect={selectDay}
        />
        {!isShortScreen && travelCard}
      </View>
      <DayDeparture day={day} />
    </View>
  );
  const listFooter = (
    <View>
      <DayReturn day={day} />
      <DayActions planId={plan.id} day={day} onAddStop={openStopPicker} />
      <View style={styles.settings}>
        <DaySettingsRow plan={plan} dayNumber={day.dayNumber} center={center} />
        {isShortScreen && travelCard}
      </View>
    </View>
  );

  return (
    <Screen
      isFullBleed
      footer={
        <PlanActionBar plan={plan} day={day} onOptimize={optimizeRoute}>
          <StartTripButton plan={plan} />
        </PlanActionBar>
      }
    >
      <PlanToolbar plan={plan} onOpenRoute={openRoute} onAddStop={openStopPicker} />
      <PlanMapHeader
        day={day}
        center={center}
        selectedStopId={selectedStopId}
        onStopPress={setSelectedStopId}
        onPress={() => setSelectedStopId(null)}
      />
      <View style={styles.panel}>
        <StopList
          plan={plan}
          day={day}
          selectedStopId={selectedStopId}
          header={listHeader}
          footer={listFooter}
          onStopPress={setEditedStop}
        />
      </View>
      <AddStopSheet
        plan={plan}
        dayNumber={day.dayNumber}
        center={center}
        isOpen={isAddingStop}
        onClose={() => setIsAddingStop(false)}
        onAdded={setSelectedStopId}
      />
      {editedStop && (
        <StopEditor
          plan={plan}
          days={[...days, ideas]}
          initialStop={editedStop}
          onClose={() => setEditedStop(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  controls: { gap: 6, paddingBottom: 10 },
  settings: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: LIST_BOTTOM_PADDING },
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
