import { findNewConflicts, formatLocalTime, type PlanDay } from '@wayfinch/common';
import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { colors, radii } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useScheduleTexts } from '../../hooks/useScheduleTexts';
import { RouteComparison } from './RouteComparison';

function RouteHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View aria-live="polite" style={styles.heading}>
      <AppText role="heading" variant="titleSmall">
        {title}
      </AppText>
      <AppText color={colors.textMuted}>{subtitle}</AppText>
    </View>
  );
}

/** Says which ends of the route the optimization keeps. */
function useFixedEndsText({ origin, schedule }: PlanDay): string {
  const { t } = useTranslation('route');
  if (!schedule.returnLeg) return t('fixedEnds.firstAndLast');
  return t(origin ? 'fixedEnds.accommodation' : 'fixedEnds.first');
}

function getTravelMinutes({ schedule }: PlanDay): number {
  return Math.round(schedule.travelDurationS / secondsInMinute);
}

export function CurrentRouteSummary({ day }: { day: PlanDay }) {
  const { t } = useTranslation(['route', 'plans']);
  const { formatTravelTotals } = useScheduleTexts();
  const { startMinute, endMinute } = day.schedule;
  const times = { startTime: formatLocalTime(startMinute), endTime: formatLocalTime(endMinute) };

  return (
    <RouteHeading
      title={day.path.length > 1 ? formatTravelTotals(day.schedule) : t('plans:detail.noRoute')}
      subtitle={day.dayNumber === null ? t('ideasSubtitle') : t('daySubtitle', times)}
    />
  );
}

export function PendingRouteSummary({ day }: { day: PlanDay }) {
  const { t } = useTranslation('route');
  const fixedEndsText = useFixedEndsText(day);

  return (
    <>
      <RouteHeading title={t('optimizing')} subtitle={fixedEndsText} />
      <SkeletonGroup>
        <Skeleton height={98} radius={radii.card} />
      </SkeletonGroup>
    </>
  );
}

export function OptimalRouteSummary({ day }: { day: PlanDay }) {
  const { t } = useTranslation('route');
  const { formatTravelTotals } = useScheduleTexts();
  const fixedEndsText = useFixedEndsText(day);

  return (
    <>
      <RouteHeading title={t('alreadyOptimal')} subtitle={fixedEndsText} />
      <NoticeBanner
        tone="success"
        title={formatTravelTotals(day.schedule)}
        message={t('noShorterOrder')}
      />
    </>
  );
}

export function ShorterRouteSummary({
  day,
  optimizedDay,
}: {
  day: PlanDay;
  optimizedDay: PlanDay;
}) {
  const { t } = useTranslation('route');
  const { formatMinutes } = useFormatters();
  const { formatConflict } = useScheduleTexts();
  const fixedEndsText = useFixedEndsText(day);
  const savedMinutes = getTravelMinutes(day) - getTravelMinutes(optimizedDay);
  const isWalkingOnly = day.schedule.walkingDistanceM === day.schedule.distanceM;
  const savingText = t(isWalkingOnly ? 'saveWalking' : 'saveTravel', {
    duration: formatMinutes(savedMinutes),
  });
  const warnings = findNewConflicts(day, optimizedDay).map(
    ({ stop, conflict }) => `${stop.place.name}: ${formatConflict(conflict)}`,
  );

  return (
    <>
      <RouteHeading
        title={savedMinutes > 0 ? savingText : t('slightlyShorter')}
        subtitle={fixedEndsText}
      />
      {warnings.length > 0 && (
        <NoticeBanner
          tone="warning"
          title={t('conflictTitle', { count: warnings.length })}
          message={warnings.join('\n')}
        />
      )}
      <RouteComparison before={day.schedule} after={optimizedDay.schedule} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
