import type { Place, ScheduleStep, Suggestion } from '@wayfinch/common';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { PlaceRow } from '../../../components/PlaceRow';
import { colors, getDayColor, sizes } from '../../../config/theme';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useScheduleTexts } from '../../../hooks/useScheduleTexts';
import { usePlaceSelection, type SelectionScope } from './usePlaceSelection';

export interface NumberedStep {
  step: ScheduleStep<Suggestion>;
  number: number;
}

type RowProps = Pick<
  ComponentProps<typeof PlaceRow>,
  'children' | 'footer' | 'isHighlighted' | 'style'
>;

interface StepCardProps extends NumberedStep, RowProps {
  scope: SelectionScope;
}

export function StepCard({ step, scope, ...rowProps }: StepCardProps) {
  const { formatStepTime } = useScheduleTexts();
  const openPlace = useOpenPlace();
  const { place, reason, dayNumber } = step.stop;

  return (
    <PlaceRow
      place={place}
      title={place.name}
      overline={formatStepTime(step)}
      subtitle={reason}
      numberColor={getDayColor(dayNumber)}
      trailing={<PlaceCheckbox place={place} scope={scope} />}
      onPress={() => openPlace(place)}
      {...rowProps}
    />
  );
}

function PlaceCheckbox({ place, scope }: { place: Place; scope: SelectionScope }) {
  const { t } = useTranslation('assistant');
  const { areAllSaved, areAllSelected, setSelected } = usePlaceSelection(scope, [place.id]);
  if (!areAllSaved)
    return <Checkbox label={place.name} isChecked={areAllSelected} onChange={setSelected} />;

  return (
    <View
      accessible
      role="img"
      aria-label={t('itinerary.savedPlace', { name: place.name })}
      style={styles.savedMark}
    >
      <Icon name="checkmark-circle" size={30} color={colors.cardSuccess} />
      <AppText variant="tag" color={colors.cardSuccess}>
        {t('itinerary.saved')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  savedMark: { minWidth: sizes.touchTarget, alignItems: 'center' },
});
