import {
  addCalendarDays,
  formatLocalTime,
  type DaySchedule,
  type ScheduleConflict,
  type ScheduleStep,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Adding an ISO weekday number to it gives a date on that weekday. */
const REFERENCE_SUNDAY = '2023-01-01';
const MIN_FREE_TIME_MINUTES = 30;

/** Describes the result of `computeDaySchedule`. A function returns null when it has nothing to say. */
export function useScheduleTexts() {
  const { t } = useTranslation('plans');
  const { formatDate, formatDistance, formatMinutes, formatSeconds } = useFormatters();

  function formatWeekdays(weekdays: number[]): string {
    const style = weekdays.length > 1 ? 'weekday' : 'weekdayLong';
    return weekdays
      .map((weekday) => formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), style))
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

  /** For a day with no date: "Closed every Monday". */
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
