import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { colors, sizes } from '../../config/theme';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatters } from '../../hooks/useFormatters';
import type { RouteLeg } from './routeLegs';

const BADGE_SIZE = 28;

export function RouteLegRow({ leg, color }: { leg: RouteLeg; color: string }) {
  const { t } = useTranslation(['route', 'common']);
  const { formatDistance, formatSeconds } = useFormatters();
  const { openDirections } = useExternalApps();
  const { origin, destination, travelMode, stopNumber } = leg;

  return (
    <ListRow
      title={destination.name}
      subtitle={t(`common:leg.${travelMode}`, {
        duration: formatSeconds(leg.durationS),
        distance: formatDistance(leg.distanceM),
      })}
      leading={
        stopNumber === null ? (
          <Icon name="flag" size={BADGE_SIZE} color={color} />
        ) : (
          <NumberBadge number={stopNumber} color={color} size={BADGE_SIZE} />
        )
      }
      trailing={
        <IconButton
          icon="navigate"
          iconColor={colors.link}
          size={sizes.chip}
          label={t('legDirections', { origin: origin.name, destination: destination.name })}
          onPress={() => openDirections({ origin, destination, travelMode })}
        />
      }
    />
  );
}
