import { travelModeSchema, type Plan, type SingleEdit, type TravelMode } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { travelModeIcons } from '../../components/LegRow';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, sizes } from '../../config/theme';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

export function TravelModeButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const editPlan = useEditPlan();
  const editWithUndo = useUndoableEdit(plan.id);
  const [isOpen, setIsOpen] = useState(false);
  const modeName = t(`travelMode.${plan.travelMode}`);

  /** Also resets the legs that have a mode of their own. */
  function changeTravelMode(travelMode: TravelMode) {
    if (travelMode === plan.travelMode) return;

    const modeEdit: SingleEdit = { type: 'updatePlan', changes: { travelMode } };
    const legEdits = plan.stops
      .filter((stop) => stop.legTravelMode)
      .map(({ id }): SingleEdit => ({
        type: 'updateStop',
        stopId: id,
        changes: { legTravelMode: null },
      }));
    if (legEdits.length === 0) editPlan(plan.id, modeEdit);
    else editWithUndo({ type: 'batch', edits: [modeEdit, ...legEdits] }, t('travelMode.changed'));
  }

  return (
    <>
      <ScalePressable
        aria-label={t('travelMode.label', { modeName })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name={travelModeIcons[plan.travelMode]} color={colors.accent} />
        <AppText variant="label">{modeName}</AppText>
        <Icon name="chevron-down" size={14} color={colors.textMuted} />
      </ScalePressable>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('travelMode.title')}
        subtitle={t('travelMode.subtitle')}
        actions={travelModeSchema.options.map((travelMode) => ({
          label: t(`travelMode.${travelMode}`),
          icon: travelModeIcons[travelMode],
          isSelected: travelMode === plan.travelMode,
          onPress: () => changeTravelMode(travelMode),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
