import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../config/theme';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

export interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** The box alone, for a row that is itself the control. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="checkmark" size={20} />}
    </View>
  );
}

export function Checkbox({ label, isChecked, onChange, isDisabled }: ToggleProps) {
  return (
    <ScalePressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      hasHaptics
      onPress={() => onChange(!isChecked)}
      style={styles.touchTarget}
    >
      <CheckboxIndicator isChecked={isChecked} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
});
