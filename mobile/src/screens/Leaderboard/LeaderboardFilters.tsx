import { addCalendarDays, getWeekStartDate, type LeaderboardFilter } from '@wayfinch/common';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, spacing } from '../../config/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const SCOPES = ['global', 'friends'] as const;
const PERIODS = ['week', 'all'] as const;

interface LeaderboardFiltersProps {
  filter: LeaderboardFilter;
  onChange: (filter: LeaderboardFilter) => void;
}

function formatTimeUntilReset(now: Date, t: TFunction<'passport'>): string {
  const resetTime = new Date(addCalendarDays(getWeekStartDate(now), daysInWeek));
  const minutes = differenceInMinutes(resetTime, now, { roundingMethod: 'ceil' });
  if (minutes < minutesInHour) return t('leaderboard.resetMinutes', { count: minutes });
  if (minutes < minutesInDay) {
    return t('leaderboard.resetHours', { count: Math.floor(minutes / minutesInHour) });
  }
  return t('leaderboard.resetDays', { count: Math.floor(minutes / minutesInDay) });
}

export function LeaderboardFilters({ filter, onChange }: LeaderboardFiltersProps) {
  const { t } = useTranslation('passport');
  const now = useCurrentTime();

  return (
    <View style={styles.filters}>
      <SegmentedControl
        label={t('leaderboard.scopeLabel')}
        options={SCOPES.map((scope) => ({ value: scope, label: t(`leaderboard.scopes.${scope}`) }))}
        value={filter.scope}
        onChange={(scope) => onChange({ ...filter, scope })}
      />
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('leaderboard.periodLabel')} style={styles.row}>
          {PERIODS.map((period) => (
            <Chip
              key={period}
              role="radio"
              label={t(`leaderboard.periods.${period}`)}
              isSelected={period === filter.period}
              onPress={() => onChange({ ...filter, period })}
            />
          ))}
        </View>
        {filter.period === 'week' && (
          <AppText variant="caption" color={colors.textMuted} align="right" style={styles.reset}>
            {formatTimeUntilReset(now, t)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reset: { flex: 1 },
});
