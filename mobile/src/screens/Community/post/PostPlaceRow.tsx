import type { Place } from '@wayfinch/common';
import { PlaceRow } from '../../../components/PlaceRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenPlace } from '../../../hooks/useOpenPlace';

interface PostPlaceRowProps {
  place: Place;
  number?: number;
  numberColor?: string;
}

export function PostPlaceRow({ place, ...numberProps }: PostPlaceRowProps) {
  const { formatPlaceType } = useFormatters();
  const openPlace = useOpenPlace();
  const subtitle = [formatPlaceType(place.type), place.district].filter(Boolean).join(' · ');

  return (
    <PlaceRow
      {...numberProps}
      place={place}
      title={place.name}
      subtitle={subtitle}
      aria-label={`${place.name}, ${subtitle}`}
      onPress={() => openPlace(place)}
    />
  );
}
