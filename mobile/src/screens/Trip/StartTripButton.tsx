import { computePlanDays, type Plan, type PlanDay } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';
import { useShowToast } from '../../hooks/useShowToast';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { findDatedDayNumber } from '../../services/activeTrip';
import { useTripDay } from './useTripDay';

function listDaysWithStops(plan: Plan): PlanDay[] {
  return computePlanDays(plan).filter((day) => day.stops.length > 0);
}

export function StartTripButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation(['trip', 'place']);
  const { formatDate } = useFormatters();
  const navigation = useRootNavigation();
  const { adapters, tripStore } = useRuntime();
  const showToast = useShowToast();
  const runningPlan = useTripDay()?.plan;
  const [isDaySheetOpen, setIsDaySheetOpen] = useState(false);
  const isRunning = runningPlan?.id === plan.id;

  function startTrip({ dayNumber }: PlanDay) {
    tripStore.getState().startTrip(plan.id, dayNumber ?? 1);
    navigation.navigate('Trip');
  }

  function handlePress() {
    if (isRunning) return navigation.navigate('Trip');
    const days = listDaysWithStops(plan);
    if (days.length === 0) return showToast({ message: t('start.noStops') });

    const todayNumber = plan.dayCount === 1 ? 1 : findDatedDayNumber(plan, adapters.clock.now());
    const today = days.find((day) => day.dayNumber === todayNumber);
    // The sheet also warns that another trip would end.
    if (today && !runningPlan) startTrip(today);
    else setIsDaySheetOpen(true);
  }

  function createDayAction(day: PlanDay): SheetAction {
    const details = [
      day.date && formatDate(day.date, 'weekdayDayMonth'),
      t('place:dayPicker.stopCount', { count: day.stops.length }),
      day.stops[0]?.place.name,
    ];
    return {
      icon: 'navigate',
      label: t('place:dayPicker.day', { dayNumber: day.dayNumber }),
      subtitle: details.filter(Boolean).join(' · '),
      onPress: () => startTrip(day),
    };
  }

  return (
    <>
      <Button
        label={t(isRunning ? 'start.resume' : 'start.action')}
        icon="navigate"
        onPress={handlePress}
      />
      {isDaySheetOpen && (
        <ActionSheet
          isOpen
          title={t('start.dayTitle')}
          subtitle={runningPlan && t('start.replacesTrip', { title: runningPlan.title })}
          actions={listDaysWithStops(plan).map(createDayAction)}
          onClose={() => setIsDaySheetOpen(false)}
        />
      )}
    </>
  );
}
