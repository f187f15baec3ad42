import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LegRow } from '../../../components/LegRow';
import { PlaceRowNote } from '../../../components/PlaceRowNote';
import { Tag } from '../../../components/Tag';
import { colors, spacing } from '../../../config/theme';
import { useScheduleTexts } from '../../../hooks/useScheduleTexts';
import { useChatContext } from '../ChatContext';
import { StepCard, type NumberedStep } from './StepCard';

interface StepRowProps extends NumberedStep {
  /** True for a place that a revision added. */
  isNew: boolean;
}

/** The leg that arrives at a step, then the step. */
export function StepRow({ step, number, isNew }: StepRowProps) {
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
            {stop.localTip ? <PlaceRowNote text={stop.localTip} /> : null}
          </>
        }
      >
        {closures ? (
          <AppText variant="overline" color={colors.cardWarning} style={styles.closures}>
            {closures}
          </AppText>
        ) : null}
        {stop.place.origin === 'approximate' && (
          <Tag label={t('itinerary.approximate')} tone="cardWarning" style={styles.tag} />
        )}
        {isNew && (
          <Tag label={t('itinerary.new')} tone="cardPrimary" icon="sparkles" style={styles.tag} />
        )}
      </StepCard>
    </>
  );
}

const styles = StyleSheet.create({
  freeTime: { marginVertical: 6 },
  closures: { marginTop: 2 },
  tag: { marginTop: spacing.xs },
});
