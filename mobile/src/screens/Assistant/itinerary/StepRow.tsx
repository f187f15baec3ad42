import type { ScheduleStep, Suggestion } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LegRow } from '../../../components/LegRow';
import { PlaceRowNote } from '../../../components/PlaceRowNote';
import { Tag } from '../../../components/Tag';
import { spacing } from '../../../config/theme';
import { useScheduleTexts } from '../../../hooks/useScheduleTexts';
import { useChatContext } from '../ChatContext';
import { StepCard } from './StepCard';

/** The leg that arrives at a step, then the step. */
export function StepRow({ step, number }: { step: ScheduleStep<Suggestion>; number: number }) {
  const { t } = useTranslation('assistant');
  const { formatConflict, formatUsualClosures, formatFreeTime } = useScheduleTexts();
  const scope = useChatContext();
  const { leg, conflict, stop } = step;
  const closures = formatUsualClosures(step);
  const freeTime = formatFreeTime(step);

  return (
    <>
      {leg && (
        <LegRow
          {...leg}
          trailing={freeTime && <Tag label={freeTime} icon="cafe" style={styles.freeTime} />}
        />
      )}
      <StepCard
        step={step}
        number={number}
        scope={scope}
        footer={
          <>
            {conflict && <PlaceRowNote tone="warning" text={formatConflict(conflict)} />}
            {closures ? <PlaceRowNote tone="info" icon="time" text={closures} /> : null}
            {stop.localTip ? <PlaceRowNote text={stop.localTip} /> : null}
          </>
        }
      >
        {stop.place.origin === 'approximate' && (
          <Tag
            label={t('itinerary.approximate')}
            tone="cardNeutral"
            icon="locate"
            style={styles.approximate}
          />
        )}
      </StepCard>
    </>
  );
}

const styles = StyleSheet.create({
  freeTime: { marginVertical: 6 },
  approximate: { marginTop: spacing.xs },
});
