import { computeDistanceM, type Coordinates, type Place } from '@wayfinch/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PlaceRow } from '../PlaceRow';
import { useOpenStatusLabel } from './useOpenStatusLabel';

interface PlaceSummaryRowProps {
  place: Place;
  /** The row shows the distance from here, up to MAX_DISPLAYED_DISTANCE_M. */
  origin?: Coordinates | null;
  /** With no distance, shows the district instead of the city. For a list within one city. */
  showsDistrict?: boolean;
  isHighlighted?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

const MAX_DISPLAYED_DISTANCE_M = 50_000;

const openStatusColors = {
  open: colors.cardSuccess,
  opensLater: colors.cardWarning,
  closed: colors.cardError,
  unknown: colors.cardTextMuted,
};

/** A `PlaceRow` with the score, type, distance and open status. */
export function PlaceSummaryRow({
  place,
  origin,
  showsDistrict,
  ...rowProps
}: PlaceSummaryRowProps) {
  const { t } = useTranslation('place');
  const { formatCityName, formatCountryName, formatDistance, formatNumber, formatPlaceType } =
    useFormatters();
  const openStatus = useOpenStatusLabel(place);
  const distanceM = origin ? computeDistanceM(origin, place) : Infinity;
  const district = showsDistrict ? place.district : null;
  const cityName = place.city && formatCityName(place.city);
  const countryName = place.countryCode && formatCountryName(place.countryCode);
  const location =
    distanceM <= MAX_DISPLAYED_DISTANCE_M
      ? formatDistance(distanceM)
      : (district ?? cityName ?? countryName);
  const details = [formatPlaceType(place.type), location].filter(Boolean);
  const score = place.rating === null ? null : formatNumber(place.rating, 1);
  const labelParts = [place.name, score && t('scoreLabel', { score }), ...details, openStatus.text];

  return (
    <PlaceRow
      place={place}
      title={place.name}
      aria-label={labelParts.filter(Boolean).join(', ')}
      subtitle={
        <>
          {score !== null && (
            <>
              <Icon name="star" size={13} color={colors.star} />
              <AppText variant="captionStrong" color={colors.cardText}>{` ${score}`}</AppText>
              {' · '}
            </>
          )}
          {details.join(' · ')}
        </>
      }
      {...rowProps}
    >
      <AppText variant="caption" color={openStatusColors[openStatus.tone]}>
        {openStatus.text}
      </AppText>
    </PlaceRow>
  );
}
