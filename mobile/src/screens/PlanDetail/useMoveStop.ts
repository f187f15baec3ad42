import type { PlanDay } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useEditPlan } from '../../hooks/useEditPlan';
import { playLightHaptic } from '../../utils/haptics';

/** Returns a function that moves a stop within `day`. It ignores an index outside the day. */
export function useMoveStop(planId: string, { dayNumber, stops }: PlanDay) {
  const { t } = useTranslation('plans');
  const editPlan = useEditPlan();

  return (fromIndex: number, toIndex: number): void => {
    const stop = stops[fromIndex];
    if (!stop || !stops[toIndex]) return;

    const otherStops = stops.filter(({ id }) => id !== stop.id);
    const afterStopId = otherStops[toIndex - 1]?.id ?? null;
    editPlan(planId, { type: 'moveStop', stopId: stop.id, dayNumber, afterStopId });
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('stop.reordered', { name: stop.place.name, number: toIndex + 1 }),
    );
  };
}
