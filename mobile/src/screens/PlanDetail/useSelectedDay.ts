import {
  computePlanDay,
  computePlanDays,
  type CalendarDate,
  type Plan,
  type PlanDay,
} from '@wayfinch/common';
import { useMemo, useState } from 'react';
import { useToday } from '../../hooks/useToday';

/** Of the days with stops, prefers today, then the first. */
function getDefaultDayNumber(days: PlanDay[], today: CalendarDate): number | null {
  const daysWithStops = days.filter((day) => day.stops.length > 0);
  const initialDay = daysWithStops.find((day) => day.date === today) ?? daysWithStops[0];
  return initialDay ? initialDay.dayNumber : 1;
}

export function useSelectedDay(plan: Plan, initialDayNumber?: number | null) {
  const today = useToday();
  const days = useMemo(() => computePlanDays(plan), [plan]);
  const ideas = useMemo(() => computePlanDay(plan, null), [plan]);
  const [dayNumber, selectDay] = useState(() =>
    initialDayNumber === undefined
      ? getDefaultDayNumber([...days, ideas], today)
      : initialDayNumber,
  );
  // Shortening the plan can remove the selected day.
  const selectedDay = dayNumber === null ? ideas : (days[dayNumber - 1] ?? days.at(-1) ?? ideas);

  return { days, ideas, selectedDay, selectDay };
}
