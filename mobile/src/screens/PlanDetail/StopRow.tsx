import type { ScheduleStep, Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceRow } from '../../components/PlaceRow';
import { PlaceRowNote } from '../../components/PlaceRowNote';
import { Tag } from '../../components/Tag';
import { getDayColor, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useScheduleTexts } from '../../hooks/useScheduleTexts';
import { StopActivity, type StopActivityProps } from '../Folder/StopActivity';
import { DragHandle } from './DragHandle';

interface StopRowProps {
  step: ScheduleStep<Stop>;
  number: number;
  activity: StopActivityProps;
  isSelected: boolean;
  onPress: () => void;
  onMove: (indexOffset: -1 | 1) => void;
}

export function StopRow({ step, number, activity, isSelected, onPress, onMove }: StopRowProps) {
  const { t } = useTranslation('plans');
  const { formatMinutes, formatPlaceType } = useFormatters();
  const { formatStepTime } = useScheduleTexts();
  const { place, dayNumber, note, durationMinutes, fixedStartTime, visited } = step.stop;

  function formatOverline(): string {
    if (dayNumber === null)
      return `${formatPlaceType(place.type)} · ${formatMinutes(durationMinutes)}`;
    return fixedStartTime
      ? `${formatStepTime(step)} · ${t('stop.fixedTime')}`
      : formatStepTime(step);
  }

  return (
    <PlaceRow
      place={place}
      title={place.name}
      number={number}
      numberColor={getDayColor(dayNumber)}
      overline={formatOverline()}
      subtitle={note ?? t('stop.addNote')}
      isHighlighted={isSelected}
      onPress={onPress}
      trailing={<DragHandle stopName={place.name} onMove={onMove} />}
      footer={<StopWarning step={step} />}
    >
      {place.origin === 'approximate' && (
        <Tag label={t('stop.approximate')} tone="cardWarning" style={styles.tag} />
      )}
      {visited && (
        <Tag label={t('stop.visited')} tone="cardSuccess" icon="checkmark" style={styles.tag} />
      )}
      <StopActivity {...activity} />
    </PlaceRow>
  );
}

function StopWarning({ step }: { step: ScheduleStep<Stop> }) {
  const { formatConflict, formatUsualClosures } = useScheduleTexts();
  if (step.stop.dayNumber === null) return null;
  if (step.conflict) return <PlaceRowNote tone="warning" text={formatConflict(step.conflict)} />;

  const closuresText = formatUsualClosures(step);
  return closuresText ? <PlaceRowNote tone="info" icon="calendar" text={closuresText} /> : null;
}

const styles = StyleSheet.create({
  tag: { marginTop: spacing.xs },
});
