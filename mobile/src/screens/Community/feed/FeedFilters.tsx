import { postTypeSchema, type AdContext, type PostFilter } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { spacing } from '../../../config/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../navigation/routes';
import { CityPickerSheet, type City } from '../CityPickerSheet';

export type FeedFilter = PostFilter & Pick<AdContext, 'destinationId'>;

interface FeedFiltersProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

const FLAG_NAMES = ['hostsOnly', 'savedOnly'] as const;

export function FeedFilters({ filter, onChange }: FeedFiltersProps) {
  const { t } = useTranslation('community');
  const { formatCityName } = useFormatters();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const isDisabled = !useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cityName = filter.city ? formatCityName(filter.city) : t('city.all');

  function selectCity(city: City | null) {
    onChange({ ...filter, city: city?.name, destinationId: city?.destinationId ?? undefined });
  }

  return (
    <>
      <ChipRow style={styles.row}>
        <Chip
          label={cityName}
          aria-label={t('city.label', { city: cityName })}
          variant="light"
          icon="location"
          trailingIcon="chevron-down"
          isDisabled={isDisabled}
          onPress={() => setIsPickerOpen(true)}
        />
        {postTypeSchema.options.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`filters.${type}`)}
            isSelected={filter.type === type}
            isDisabled={isDisabled}
            onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
          />
        ))}
        {FLAG_NAMES.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`filters.${name}`)}
            isSelected={filter[name] ?? false}
            isDisabled={isDisabled}
            onPress={() => onChange({ ...filter, [name]: filter[name] ? undefined : true })}
          />
        ))}
        <Chip
          label={t('filters.ownProfile')}
          trailingIcon="chevron-forward"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('Profile', { userId: user.id })}
        />
      </ChipRow>
      <CityPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        hasAllCitiesOption
        selectedName={filter.city ?? null}
        onSelect={selectCity}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
