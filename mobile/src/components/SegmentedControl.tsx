import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hasHaptics
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? colors.cardText : colors.textSecondary}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.raised },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  selectedPill: { backgroundColor: colors.card },
});
