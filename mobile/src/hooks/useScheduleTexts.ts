import {
  formatLocalTime,
  type DaySchedule,
  type ScheduleConflict,
  type ScheduleStep,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** In ISO order. */
const WEEKDAY_KEYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
const MIN_FREE_TIME_MINUTES = 30;

/** Describes the result of `computeDaySchedule`. Null means that no text applies. */
export function useScheduleTexts() {
  const { t } = useTranslation('plans');
  const { formatDistance, formatMinutes, formatSeconds } = useFormatters();

  function formatWeekdays(weekdays: number[]): string {
    return WEEKDAY_KEYS.filter((_, index) => weekdays.includes(index + 1))
      .map((key) => t(`schedule.weekdays.${key}`))
      .join(', ');
  }

  /** "12:35 · 1 h · Lunch". */
  function formatStepTime({ startMinute, stop }: ScheduleStep): string {
    const mealText = stop.mealType && t(`schedule.${stop.mealType}`);
    return [formatLocalTime(startMinute), formatMinutes(stop.durationMinutes), mealText]
      .filter(Boolean)
      .join(' · ');
  }

  function formatConflict(conflict: ScheduleConflict): string {
    switch (conflict.type) {
      case 'closedAllDay':
      case 'pastMidnight':
        return t(`schedule.${conflict.type}`);
      case 'alreadyClosed':
      case 'closesDuringVisit':
        return t(`schedule.${conflict.type}`, { time: formatLocalTime(conflict.closeMinute) });
      case 'notYetOpen':
        return t('schedule.notYetOpen', { time: formatLocalTime(conflict.openMinute) });
      case 'fixedTimeMissed':
        return t('schedule.fixedTimeMissed', { duration: formatMinutes(conflict.lateMinutes) });
    }
  }

  /** For a day with no date: "Closed Mondays". */
  function formatUsualClosures({ closedWeekdays, limitedWeekdays, isSeasonal }: ScheduleStep) {
    const texts = [
      closedWeekdays.length > 0 &&
        t('schedule.closedWeekdays', { weekdays: formatWeekdays(closedWeekdays) }),
      limitedWeekdays.length > 0 &&
        t('schedule.limitedWeekdays', { weekdays: formatWeekdays(limitedWeekdays) }),
      isSeasonal && t('schedule.seasonal'),
    ];
    return texts.filter(Boolean).join(' · ') || null;
  }

  function formatFreeTime({ waitMinutes }: ScheduleStep): string | null {
    if (waitMinutes < MIN_FREE_TIME_MINUTES) return null;
    return t('schedule.freeTime', { duration: formatMinutes(waitMinutes) });
  }

  /** "3.9 km · about 49 min". */
  function formatTravelTotals(totals: Pick<DaySchedule, 'distanceM' | 'travelDurationS'>): string {
    return t('schedule.travelTotals', {
      distance: formatDistance(totals.distanceM),
      duration: formatSeconds(totals.travelDurationS),
    });
  }

  return {
    formatStepTime,
    formatConflict,
    formatUsualClosures,
    formatFreeTime,
    formatTravelTotals,
  };
}
