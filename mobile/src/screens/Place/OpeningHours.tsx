import {
  formatLocalTime,
  getLocalDateTime,
  getWeekHours,
  type DayHours,
  type Place,
} from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useOpenStatusLabel } from '../../components/places/useOpenStatusLabel';
import { colors, spacing } from '../../config/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { FactRow } from './FactRow';

const statusColors = {
  open: colors.success,
  opensLater: colors.warning,
  closed: colors.error,
  unknown: colors.textSecondary,
};

/** The open status, which expands to the next seven days in the time zone of the place. */
export function OpeningHours({ place }: { place: Place }) {
  const { t } = useTranslation('place', { keyPrefix: 'hours' });
  const now = useCurrentTime();
  const status = useOpenStatusLabel(place);
  const [isExpanded, setIsExpanded] = useState(false);
  const weekHours = getWeekHours(place, now);

  const statusText = (
    <AppText variant="bodyStrong" color={statusColors[status.tone]}>
      {status.text}
    </AppText>
  );
  if (!weekHours || !place.timeZone) return <FactRow icon="time-outline">{statusText}</FactRow>;

  const localTime = formatLocalTime(getLocalDateTime(now, place.timeZone).minuteOfDay);
  return (
    <>
      <FactRow
        icon="time-outline"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {statusText}
      </FactRow>
      {isExpanded && (
        <View style={styles.week}>
          {weekHours.map((day, index) => (
            <DayRow key={day.date} day={day} isToday={index === 0} />
          ))}
          <AppText variant="footnote" color={colors.textMuted}>
            {t('localTimeNote', { time: localTime })}
          </AppText>
        </View>
      )}
    </>
  );
}

function DayRow({ day, isToday }: { day: DayHours; isToday: boolean }) {
  const { t } = useTranslation('place', { keyPrefix: 'hours' });
  const { formatDate } = useFormatters();
  const color = isToday ? colors.text : colors.textSecondary;

  function formatRanges(): string {
    if (day.isOpen24Hours) return t('open24Hours');
    if (day.ranges.length === 0) return t('closed');
    return day.ranges
      .map(
        ({ openMinute, closeMinute }) =>
          `${formatLocalTime(openMinute)}–${formatLocalTime(closeMinute)}`,
      )
      .join('\n');
  }

  return (
    <View accessible style={styles.day}>
      <AppText color={color}>{isToday ? t('today') : formatDate(day.date, 'weekdayLong')}</AppText>
      <AppText color={color} align="right" style={styles.ranges}>
        {formatRanges()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm, paddingLeft: spacing.xxxl, paddingBottom: spacing.md },
  day: { flexDirection: 'row', justifyContent: 'space-between' },
  ranges: { fontVariant: ['tabular-nums'] },
});
