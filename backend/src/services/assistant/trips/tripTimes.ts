import {
  addCalendarDays,
  formatLocalTime,
  getLocalDateTime,
  MINUTES_PER_DAY,
  parseLocalTime,
  roundUpToTimeStep,
} from '@wayfinch/common';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import { isOuting } from './allocateDays.ts';

const DEFAULT_OUTING_START_TIME = '09:30';
const EARLIEST_OUTING_START_MINUTE = 8 * 60;
const LATEST_OUTING_START_MINUTE = 20 * 60;

type TripTimes = Pick<TripRequest, 'startDate' | 'dayStartTime' | 'dayEndTime'>;

/** An outing near the user starts now, or the next morning when little would be open. */
function getStart(trip: TripRequest, now: Date, timeZone: string): Omit<TripTimes, 'dayEndTime'> {
  const { startDate, dayStartTime } = trip;
  const { date: today, minuteOfDay } = getLocalDateTime(now, timeZone);
  const isStartingToday = trip.isNearUser ? (startDate ?? today) === today : startDate === today;
  if (!isOuting(trip) || !isStartingToday) return { startDate, dayStartTime };

  const requestedMinute = dayStartTime ? parseLocalTime(dayStartTime) : 0;
  const startMinute = Math.max(roundUpToTimeStep(minuteOfDay), requestedMinute);
  const latestStartMinute = trip.dayEndTime
    ? parseLocalTime(trip.dayEndTime) - 60
    : LATEST_OUTING_START_MINUTE;
  if (minuteOfDay > latestStartMinute)
    return { startDate: addCalendarDays(today, 1), dayStartTime };
  if (startMinute < EARLIEST_OUTING_START_MINUTE) return { startDate: today, dayStartTime };
  return { startDate: today, dayStartTime: formatLocalTime(startMinute) };
}

/** Turns "three hours" and "now" into a date and the limits of the day, in `timeZone`. */
export function resolveTripTimes(trip: TripRequest, now: Date, timeZone: string): TripTimes {
  const { startDate, dayStartTime } = getStart(trip, now, timeZone);
  if (trip.durationMinutes === null)
    return { startDate, dayStartTime, dayEndTime: trip.dayEndTime };

  const startTime = dayStartTime ?? trip.arrivalTime ?? DEFAULT_OUTING_START_TIME;
  const endMinute = Math.min(parseLocalTime(startTime) + trip.durationMinutes, MINUTES_PER_DAY - 1);
  return { startDate, dayStartTime: startTime, dayEndTime: formatLocalTime(endMinute) };
}
