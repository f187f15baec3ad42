import type { PlanDay } from '@wayfinch/common';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { createPlaceMarker } from '../map/createPlaceMarker';
import { RouteMap } from '../map/RouteMap';

interface DayMapProps extends Omit<ComponentProps<typeof RouteMap>, 'days' | 'label' | 'markers'> {
  day: PlanDay;
}

/** The numbered stops, the route and the accommodation of one day. */
export function DayMap({ day: { dayNumber, origin, stops, path }, ...mapProps }: DayMapProps) {
  const { t } = useTranslation('plans');
  const { formatDayName } = usePlanTexts();
  const mapStops = stops.map(({ id, place: { name, lat, lng } }) => ({ id, name, lat, lng }));

  return (
    <RouteMap
      {...mapProps}
      label={t('detail.mapLabel', { dayName: formatDayName(dayNumber) })}
      days={[{ dayNumber, stops: mapStops, path }]}
      markers={origin ? [createPlaceMarker({ ...origin, type: 'hotel' })] : []}
    />
  );
}
