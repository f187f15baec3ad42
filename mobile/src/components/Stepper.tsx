import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation('common');

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        size={sizes.chip}
        hasHaptics
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="rowTitle" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        label={t('increase', { label })}
        size={sizes.chip}
        hasHaptics
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 64, paddingHorizontal: 2, fontVariant: ['tabular-nums'] },
});
