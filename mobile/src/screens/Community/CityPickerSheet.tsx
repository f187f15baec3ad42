import { MAX_SEARCH_QUERY_LENGTH, type Area } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Flag } from '../../components/Flag';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { usePlaceSearch } from '../../components/places/usePlaceSearch';
import { SearchField } from '../../components/SearchField';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { useDestinations } from '../../hooks/useDestinations';
import { useFormatters } from '../../hooks/useFormatters';

export type City = Pick<Area, 'name' | 'countryCode' | 'destinationId'>;

interface CitySelection {
  selectedName: string | null;
  /** Null means every city. */
  onSelect: (city: City | null) => void;
}

interface CitySearchProps extends CitySelection {
  hasAllCitiesOption?: boolean;
}

const FLAG_SIZE = 36;

export function CityPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...searchProps
}: SheetControlProps & CitySearchProps) {
  const { t } = useTranslation('community');

  function selectCity(city: City | null) {
    onClose();
    onSelect(city);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('city.choose')} isFullHeight>
      <CitySearch {...searchProps} onSelect={selectCity} />
    </Sheet>
  );
}

function CitySearch({ hasAllCitiesOption, ...selection }: CitySearchProps) {
  const { t } = useTranslation('community');
  const [text, setText] = useState('');
  const query = text.trim();

  return (
    <>
      <SearchField
        label={t('city.search')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
      />
      <View>
        {hasAllCitiesOption && query === '' && (
          <ListRow
            title={t('city.all')}
            leading={<Illustration name="globe" size={FLAG_SIZE} />}
            isSelected={selection.selectedName === null}
            onPress={() => selection.onSelect(null)}
          />
        )}
        {query === '' ? <Destinations {...selection} /> : <Matches query={query} {...selection} />}
      </View>
    </>
  );
}

function Destinations(selection: CitySelection) {
  const { data: destinations, error, refetch } = useDestinations();
  const cities = destinations?.map((city) => ({ ...city, destinationId: city.id }));
  return <CityRows cities={cities} error={error} onRetry={refetch} {...selection} />;
}

function Matches({ query, ...selection }: CitySelection & { query: string }) {
  const { data: result, error, refetch } = usePlaceSearch(query, null);
  return <CityRows cities={result?.areas} error={error} onRetry={refetch} {...selection} />;
}

interface CityRowsProps extends CitySelection {
  cities: City[] | undefined;
  error: Error | null;
  onRetry: () => unknown;
}

function CityRows({ cities, error, onRetry, selectedName, onSelect }: CityRowsProps) {
  const { t } = useTranslation('community');
  const { formatCityName, formatCountryName } = useFormatters();

  if (!cities && error) return <ErrorState isCompact error={error} onRetry={onRetry} />;
  if (!cities) return <SkeletonRows />;
  if (cities.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="magnifier"
        title={t('city.noMatchTitle')}
        message={t('city.noMatchMessage')}
      />
    );
  }

  return cities.map((city, index) => (
    <ListRow
      key={index}
      title={formatCityName(city.name)}
      subtitle={formatCountryName(city.countryCode)}
      leading={<Flag countryCode={city.countryCode} size={FLAG_SIZE} />}
      isSelected={city.name === selectedName}
      onPress={() => onSelect(city)}
    />
  ));
}
