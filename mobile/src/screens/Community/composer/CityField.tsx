import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { CityPickerSheet } from '../CityPickerSheet';
import { SelectionField } from './SelectionField';
import { usePostDraft } from './usePostDraft';

export function CityField({ city, error }: { city: string | null; error?: string | null }) {
  const { t } = useTranslation('community');
  const { formatCityName } = useFormatters();
  const { updateDraft } = usePostDraft();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <SelectionField label={t('composer.city')} error={error}>
      <ListGroup>
        <ListRow
          icon="location"
          title={city ? formatCityName(city) : t('city.choose')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <CityPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedName={city}
        onSelect={(selectedCity) => updateDraft({ city: selectedCity?.name ?? null })}
      />
    </SelectionField>
  );
}
