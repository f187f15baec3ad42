import type { Area } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Flag } from '../Flag';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

export function AreaRow({ area, onPress }: { area: Area; onPress: () => void }) {
  const { t } = useTranslation('explore');
  const { formatCityName, formatCountryName } = useFormatters();

  return (
    <ListRow
      title={formatCityName(area.name)}
      subtitle={[area.region, formatCountryName(area.countryCode)].filter(Boolean).join(', ')}
      leading={<Flag countryCode={area.countryCode} size={36} />}
      trailing={
        area.destinationId !== null && (
          <Tag label={t('search.hasGuide')} tone="primary" icon="book" />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}
