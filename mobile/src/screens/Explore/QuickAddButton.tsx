import type { Place } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../config/theme';
import type { QuickAdd } from './useQuickAdd';

export function QuickAddButton({ place, quickAdd }: { place: Place; quickAdd: QuickAdd }) {
  const { t } = useTranslation('explore', { keyPrefix: 'drawer' });
  const { name } = place;
  const plan = quickAdd.getTargetPlan(place);
  const isAdded = quickAdd.isPlaceAdded(place);
  const planLabelKey = isAdded ? 'added' : 'quickAddTo';

  return (
    <IconButton
      icon={isAdded ? 'checkmark' : 'add'}
      label={plan ? t(planLabelKey, { name, plan: plan.title }) : t('quickAdd', { name })}
      variant={isAdded ? 'solid' : 'cardTinted'}
      size={sizes.chip}
      onPress={() => quickAdd.addPlace(place)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs },
});
