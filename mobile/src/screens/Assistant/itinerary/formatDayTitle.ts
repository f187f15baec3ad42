import type { ItineraryDay } from '@wayfinch/common';
import type { TFunction } from 'i18next';

/** "Day 1 · Chiado to Alfama". */
export function formatDayTitle(
  { dayNumber, title }: ItineraryDay,
  t: TFunction<'assistant'>,
): string {
  return title ? t('itinerary.dayTitle', { dayNumber, title }) : t('itinerary.day', { dayNumber });
}
