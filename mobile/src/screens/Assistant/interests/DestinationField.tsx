import { normalizeText, type Destination } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Flag } from '../../../components/Flag';
import { Illustration } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';

interface DestinationFieldProps {
  destinations: Destination[];
  selectedId: string | null;
  onChange: (destinationId: string) => void;
}

const FLAG_SIZE = 36;

export function DestinationField({ destinations, selectedId, onChange }: DestinationFieldProps) {
  const { t } = useTranslation('assistant');
  const { formatCityName } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const selected = destinations.find(({ id }) => id === selectedId);

  function handleChange(destinationId: string) {
    setIsOpen(false);
    onChange(destinationId);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={selected ? formatCityName(selected.name) : t('interestsForm.chooseDestination')}
          subtitle={selected?.tagline}
          leading={
            selected ? (
              <Flag countryCode={selected.countryCode} size={FLAG_SIZE} />
            ) : (
              <Illustration name="globe" size={FLAG_SIZE} />
            )
          }
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('interestsForm.destination')}
        isFullHeight
      >
        <DestinationOptions
          destinations={destinations}
          selectedId={selectedId}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}

function DestinationOptions({ destinations, selectedId, onChange }: DestinationFieldProps) {
  const { t } = useTranslation('assistant');
  const { formatCityName, formatCountryName } = useFormatters();
  const [query, setQuery] = useState('');
  const matches = destinations.filter(({ name, countryCode }) =>
    normalizeText(`${name} ${formatCityName(name)} ${formatCountryName(countryCode)}`).includes(
      normalizeText(query),
    ),
  );

  return (
    <>
      <SearchField
        label={t('interestsForm.searchDestinations')}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {matches.map(({ id, name, countryCode }) => (
          <ListRow
            key={id}
            title={formatCityName(name)}
            subtitle={formatCountryName(countryCode)}
            leading={<Flag countryCode={countryCode} size={FLAG_SIZE} />}
            isSelected={id === selectedId}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <EmptyState
          isCompact
          illustration="magnifier"
          title={t('interestsForm.noDestinationTitle')}
          message={t('interestsForm.noDestinationMessage')}
        />
      )}
    </>
  );
}
