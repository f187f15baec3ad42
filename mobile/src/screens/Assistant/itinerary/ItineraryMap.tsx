import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { RouteMap } from '../../../components/map/RouteMap';
import { getDayColor } from '../../../config/theme';
import { useChipScrolling } from '../../../hooks/useChipScrolling';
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

interface DayChipsProps extends DaySelectionProps, Pick<ViewProps, 'style' | 'children'> {
  onSelect: (dayNumber: number) => void;
}

/** `children` precede the days. */
export function DayChips({ reply, selectedDayNumber, onSelect, style, children }: DayChipsProps) {
  const { t } = useTranslation('assistant');
  const { scrollRef, scrollToChip } = useChipScrolling();

  return (
    <ChipRow role="tablist" scrollRef={scrollRef} style={style}>
      {children}
      {reply.itinerary.days.map(({ dayNumber }) => (
        <Chip
          key={dayNumber}
          role="tab"
          label={t('itinerary.day', { dayNumber })}
          dayColor={getDayColor(dayNumber)}
          isSelected={dayNumber === selectedDayNumber}
          onLayout={dayNumber === selectedDayNumber ? scrollToChip : undefined}
          onPress={() => onSelect(dayNumber)}
        />
      ))}
    </ChipRow>
  );
}
