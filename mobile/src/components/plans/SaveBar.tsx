import type { PlanSummary } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { ScalePressable } from '../ScalePressable';
import { PlanPickerSheet } from './PlanPickerSheet';

export type SaveBarAction = Pick<
  ButtonProps,
  'label' | 'icon' | 'variant' | 'isLoading' | 'isDisabled' | 'onPress'
>;

interface SaveBarProps {
  /** Null is a new plan named `newPlanTitle`. */
  targetPlan: Pick<PlanSummary, 'id' | 'title'> | null;
  newPlanTitle: string;
  onTargetChange: (planId: string | null) => void;
  action: SaveBarAction;
}

/** The target plan, which a tap changes, beside the button that saves to it. */
export function SaveBar({ targetPlan, newPlanTitle, onTargetChange, action }: SaveBarProps) {
  const { t } = useTranslation('assistant');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const targetTitle = targetPlan?.title ?? t('save.newPlan');

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleSelect(planId: string | null) {
    setIsPickerOpen(false);
    onTargetChange(planId);
  }

  return (
    <View style={styles.bar}>
      <ScalePressable
        aria-label={t('save.changeTarget', { title: targetTitle })}
        onPress={openPicker}
        style={styles.target}
      >
        <AppText variant="footnote" color={colors.textMuted} numberOfLines={1}>
          {t('save.target')}
        </AppText>
        <View style={styles.targetRow}>
          <AppText variant="label" numberOfLines={1} style={styles.targetTitle}>
            {targetTitle}
          </AppText>
          <Icon name="chevron-down" size={14} />
        </View>
      </ScalePressable>
      <Button size="medium" icon="bookmark" style={styles.button} {...action} />
      <PlanPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('save.target')}
        selectedPlanId={targetPlan?.id ?? null}
        newPlanTitle={newPlanTitle}
        onSelect={handleSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    paddingLeft: spacing.lg,
    borderRadius: radii.featureCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  targetRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  targetTitle: { flexShrink: 1 },
  button: { minWidth: '55%', maxWidth: '68%' },
});
