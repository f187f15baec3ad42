import type { CalendarDate } from '@wayfinch/common';
import { lightFormat } from 'date-fns/lightFormat';
import { useRuntime } from '../runtime/RuntimeContext';

/** The current date in the time zone of the device. */
export function useToday(): CalendarDate {
  return lightFormat(useRuntime().adapters.clock.now(), 'yyyy-MM-dd');
}
