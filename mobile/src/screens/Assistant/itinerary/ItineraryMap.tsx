import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { RouteMap } from '../../../components/map/RouteMap';
import { getDayColor } from '../../../config/theme';
import type { ItineraryReply } from './scheduleItinerary';

interface DaySelectionProps {
  reply: ItineraryReply;
  /** Null selects every day. */
  selectedDayNumber: number | null;
}

type ItineraryMapProps = DaySelectionProps &
  Omit<ComponentProps<typeof RouteMap>, 'days' | 'label'>;

export function ItineraryMap({ reply, selectedDayNumber, ...mapProps }: ItineraryMapProps) {
  const { t } = useTranslation('assistant');
  const { itinerary, suggestions } = reply;
  const days = itinerary.days
    .filter(({ dayNumber }) => selectedDayNumber === null || dayNumber === selectedDayNumber)
    .map(({ dayNumber }) => ({
      dayNumber,
      stops: suggestions.filter((suggestion) => suggestion.dayNumber === dayNumber),
    }));

  return (
    <RouteMap
      label={t('itinerary.mapLabel', { title: itinerary.title })}
      days={days}
      {...mapProps}
    />
  );
}

export function DayChips({
  reply,
  selectedDayNumber,
  onSelect,
}: DaySelectionProps & { onSelect: (dayNumber: number) => void }) {
  const { t } = useTranslation('assistant');

  return reply.itinerary.days.map(({ dayNumber }) => (
    <Chip
      key={dayNumber}
      role="tab"
      label={t('itinerary.day', { dayNumber })}
      dayColor={getDayColor(dayNumber)}
      isSelected={dayNumber === selectedDayNumber}
      onPress={() => onSelect(dayNumber)}
    />
  ));
}
