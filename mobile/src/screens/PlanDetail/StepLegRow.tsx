import type { ScheduleStep, Stop } from '@wayfinch/common';
import { View } from 'react-native';
import { LegRow } from '../../components/LegRow';
import { Tag } from '../../components/Tag';
import { useScheduleTexts } from '../../hooks/useScheduleTexts';

/** The leg that arrives at `step`, with the free time before its visit. */
export function StepLegRow({ step }: { step: ScheduleStep<Stop> }) {
  const { formatFreeTime } = useScheduleTexts();
  if (!step.leg) return null;

  const freeTimeText = step.stop.dayNumber === null ? null : formatFreeTime(step);
  return (
    <LegRow
      {...step.leg}
      trailing={
        freeTimeText && (
          <View>
            <Tag label={freeTimeText} icon="cafe-outline" />
          </View>
        )
      }
    />
  );
}
