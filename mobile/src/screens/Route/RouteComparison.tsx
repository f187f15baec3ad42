import type { DaySchedule } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { applyOpacity, colors, radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';

export function RouteComparison({ before, after }: { before: DaySchedule; after: DaySchedule }) {
  return (
    <View style={styles.row}>
      <TotalsTile variant="before" schedule={before} />
      <Icon name="arrow-forward" color={colors.textMuted} />
      <TotalsTile variant="after" schedule={after} />
    </View>
  );
}

function TotalsTile({ variant, schedule }: { variant: 'before' | 'after'; schedule: DaySchedule }) {
  const { t } = useTranslation('route');
  const { formatDistance, formatSeconds } = useFormatters();
  const isAfter = variant === 'after';

  return (
    <View accessible style={[styles.tile, styles[variant]]}>
      <AppText variant="caption" color={isAfter ? colors.accent : colors.textMuted}>
        {t(variant)}
      </AppText>
      <AppText
        variant="titleSmall"
        color={isAfter ? colors.text : colors.textMuted}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatSeconds(schedule.travelDurationS)}
      </AppText>
      <AppText variant="caption" color={colors.textMuted}>
        {formatDistance(schedule.distanceM)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tile: { flex: 1, padding: 14, borderRadius: radii.card, borderWidth: 1 },
  before: { borderColor: colors.border, backgroundColor: colors.raised },
  after: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.08) },
});
