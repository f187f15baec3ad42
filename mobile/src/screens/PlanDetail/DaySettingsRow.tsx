import { getDayStartTime, type Coordinates, type LocalTime, type Plan } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AccommodationChip } from './AccommodationChip';

interface DaySettingsRowProps {
  plan: Plan;
  dayNumber: number | null;
  center: Coordinates | null;
}

/** When and where the day starts, and whether it returns there. */
export function DaySettingsRow({ plan, dayNumber, center }: DaySettingsRowProps) {
  const { t } = useTranslation('plans');
  const editPlan = useEditPlan();

  function toggleRoundTrip() {
    editPlan(plan.id, { type: 'updatePlan', changes: { isRoundTrip: !plan.isRoundTrip } });
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('detail.settingsTitle')} />
      <ChipRow isWrapping>
        {dayNumber !== null && (
          <>
            <StartTimeChip plan={plan} dayNumber={dayNumber} />
            <AccommodationChip plan={plan} center={center} />
          </>
        )}
        <Chip
          role="checkbox"
          icon="repeat"
          label={t('detail.roundTrip')}
          isSelected={plan.isRoundTrip}
          onPress={toggleRoundTrip}
        />
      </ChipRow>
    </View>
  );
}

function StartTimeChip({ plan, dayNumber }: { plan: Plan; dayNumber: number }) {
  const { t } = useTranslation('plans');
  const { DateTimePicker } = useRuntime().adapters;
  const editPlan = useEditPlan();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const startTime = getDayStartTime(plan, dayNumber);

  function saveStartTime(time: LocalTime) {
    setIsPickerOpen(false);
    editPlan(plan.id, { type: 'updatePlan', changes: { dayStartTimes: { [dayNumber]: time } } });
  }

  return (
    <>
      <Chip
        icon="time-outline"
        label={t('detail.startsAt', { time: startTime })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('detail.startTime')}
          initialValue={startTime}
          onConfirm={saveStartTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter },
});
