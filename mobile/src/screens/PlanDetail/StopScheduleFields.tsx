import {
  formatLocalTime,
  travelModeSchema,
  type ScheduleStep,
  type Stop,
  type StopChanges,
  type TravelMode,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TimeField } from '../../components/dateTime/TimeField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, spacing } from '../../config/theme';

interface StopScheduleFieldsProps {
  step: ScheduleStep<Stop>;
  planTravelMode: TravelMode;
  onChange: (changes: StopChanges) => void;
}

/** The fixed time of a stop, and the mode of the leg that arrives at it. */
export function StopScheduleFields({
  step: { stop, leg, startMinute },
  planTravelMode,
  onChange,
}: StopScheduleFieldsProps) {
  const { t } = useTranslation('plans');

  return (
    <>
      {stop.dayNumber !== null && (
        <TimeField
          label={t('stop.fixedTime')}
          value={stop.fixedStartTime}
          suggestedValue={formatLocalTime(startMinute)}
          onChange={(fixedStartTime) => onChange({ fixedStartTime })}
          onClear={() => onChange({ fixedStartTime: null })}
        />
      )}
      {leg && (
        <View style={styles.field}>
          <AppText variant="captionStrong" color={colors.textSecondary}>
            {t('stop.legMode')}
          </AppText>
          <SegmentedControl
            label={t('stop.legMode')}
            options={travelModeSchema.options.map((value) => ({
              value,
              label: t(`travelMode.${value}`),
            }))}
            value={leg.travelMode}
            onChange={(mode) => onChange({ legTravelMode: mode === planTravelMode ? null : mode })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
