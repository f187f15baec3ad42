import { MAX_PLAN_DAY_COUNT, type Plan, type PlanDay } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { getDayColor, sizes, spacing } from '../../config/theme';
import { useChipScrolling } from '../../hooks/useChipScrolling';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

interface DayTabsProps {
  plan: Plan;
  /** The numbered days, then Ideas. */
  days: PlanDay[];
  selectedDayNumber: number | null;
  onSelect: (dayNumber: number | null) => void;
}

export function DayTabs({ plan, days, selectedDayNumber, onSelect }: DayTabsProps) {
  const { t } = useTranslation('plans');
  const editWithUndo = useUndoableEdit(plan.id);
  const { scrollRef, scrollToChip } = useChipScrolling();

  function addDay() {
    const dayNumber = plan.dayCount + 1;
    editWithUndo(
      { type: 'updatePlan', changes: { dayCount: dayNumber } },
      t('detail.dayAdded', { dayNumber }),
    );
    onSelect(dayNumber);
  }

  return (
    <ChipRow scrollRef={scrollRef}>
      <View role="tablist" style={styles.tabs}>
        {days.map((day) => (
          <DayTab
            key={day.dayNumber ?? 'ideas'}
            day={day}
            isSelected={day.dayNumber === selectedDayNumber}
            onLayout={day.dayNumber === selectedDayNumber ? scrollToChip : undefined}
            onPress={() => onSelect(day.dayNumber)}
          />
        ))}
      </View>
      {plan.dayCount < MAX_PLAN_DAY_COUNT && (
        <IconButton
          icon="add"
          label={t('detail.addDay')}
          variant="frosted"
          size={sizes.chip}
          onPress={addDay}
        />
      )}
    </ChipRow>
  );
}

interface DayTabProps {
  day: PlanDay;
  isSelected: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  onPress: () => void;
}

function DayTab({ day: { dayNumber, date, stops, schedule }, ...chipProps }: DayTabProps) {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const dayName = usePlanTexts().formatDayName(dayNumber);

  if (dayNumber === null) {
    const label = stops.length > 0 ? `${dayName} · ${stops.length}` : dayName;
    return <Chip {...chipProps} role="tab" label={label} />;
  }

  const label = date ? `${dayName} · ${formatDate(date, 'weekday')}` : dayName;
  const hasConflict = schedule.steps.some((step) => step.conflict);
  return (
    <Chip
      {...chipProps}
      role="tab"
      label={label}
      aria-label={hasConflict ? t('detail.dayWithConflict', { label }) : label}
      dayColor={getDayColor(dayNumber)}
      trailingIcon={hasConflict ? 'alert-circle' : undefined}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.sm },
});
