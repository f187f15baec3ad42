import { placeCategorySchema, type PlaceCategory } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { categoryIllustrations } from '../../config/illustrations';

interface CategoryChipsProps {
  value: PlaceCategory | undefined;
  /** Receives undefined when the selected chip is pressed. */
  onChange: (category: PlaceCategory | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation('explore');

  return (
    <ChipRow>
      {placeCategorySchema.options.map((category) => (
        <Chip
          key={category}
          role="checkbox"
          label={t(`categories.${category}`)}
          illustration={categoryIllustrations[category]}
          isSelected={category === value}
          onPress={() => onChange(category === value ? undefined : category)}
        />
      ))}
    </ChipRow>
  );
}
