import { formatLocalTime, type PlanDay } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { StepLegRow } from './StepLegRow';

/** The departure from the accommodation, above the first stop. */
export function DayDeparture({ day: { origin, schedule } }: { day: PlanDay }) {
  const { t } = useTranslation('plans');
  const [firstStep] = schedule.steps;
  if (!origin || !firstStep) return null;

  return (
    <View style={styles.container}>
      <EndpointRow
        icon="bed"
        text={t('detail.leave', { name: origin.name })}
        minuteOfDay={schedule.startMinute}
      />
      <StepLegRow step={firstStep} />
    </View>
  );
}

/** The end of a round trip, below the last stop. */
export function DayReturn({ day: { dayNumber, path, schedule } }: { day: PlanDay }) {
  const { t } = useTranslation('plans');
  const [startPlace] = path;
  if (!schedule.returnLeg || !startPlace) return null;

  return (
    <View style={[styles.container, styles.returnContainer]}>
      <EndpointRow
        icon="flag"
        text={t('detail.return', { name: startPlace.name })}
        minuteOfDay={dayNumber === null ? null : schedule.endMinute}
      />
    </View>
  );
}

interface EndpointRowProps {
  icon: IconName;
  text: string;
  minuteOfDay: number | null;
}

function EndpointRow({ icon, text, minuteOfDay }: EndpointRowProps) {
  return (
    <Card isPadded={false} style={styles.row}>
      <Icon name={icon} size={17} color={colors.link} />
      <AppText variant="label" color={colors.textSecondary} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      {minuteOfDay !== null && (
        <AppText variant="captionStrong" color={colors.link}>
          {formatLocalTime(minuteOfDay)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter },
  returnContainer: { marginBottom: spacing.lg },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
});
