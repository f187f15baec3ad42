import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, radii, spacing } from '../../config/theme';
import type { TripDay } from '../../services/activeTrip';

/** A skipped stop is not part of the total. */
export function getProgressCounts({ visitedStops, remainingStops }: TripDay) {
  return { visitedCount: visitedStops.length, count: visitedStops.length + remainingStops.length };
}

export function TripProgress({ tripDay, onEnd }: { tripDay: TripDay; onEnd: () => void }) {
  const { t } = useTranslation('trip');
  const { visitedCount, count } = getProgressCounts(tripDay);

  return (
    <View style={styles.pill}>
      <View style={styles.progress}>
        <AppText role="heading" variant="bodyStrong">
          {t('today.progress', { visitedCount, count })}
        </AppText>
        <ProgressBar
          label={t('today.progressLabel')}
          progress={count > 0 ? visitedCount / count : 0}
          color={colors.accent}
          height={5}
        />
      </View>
      <Button label={t('end.action')} variant="secondary" size="small" onPress={onEnd} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingLeft: 18,
    paddingRight: 10,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.frosted,
  },
  progress: { flex: 1, gap: 5 },
});
