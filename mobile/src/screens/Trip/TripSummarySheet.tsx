import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GradientView } from '../../components/GradientView';
import { Illustration } from '../../components/Illustration';
import { PLACE_TILE_SIZE, PlaceTile } from '../../components/PlaceTile';
import type { SheetControlProps } from '../../components/Sheet';
import { colors, gradients, radii, shadows, spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import type { TripDay } from '../../services/activeTrip';
import { summarizeTrip } from './summarizeTrip';

const MAX_TILE_COUNT = 4;

interface TripSummarySheetProps extends SheetControlProps {
  tripDay: TripDay;
  onEnd: () => void;
}

export function TripSummarySheet({ tripDay, onEnd, ...sheetProps }: TripSummarySheetProps) {
  const { t } = useTranslation('trip', { keyPrefix: 'end' });
  const { formatDistance, formatNumber } = useFormatters();
  const { xp } = useCurrentUser();
  const { stopCount, visitedStops, distanceM, earnedXp } = summarizeTrip(tripDay, xp);
  const statistics = [
    { label: t('stops'), value: `${visitedStops.length}/${stopCount}`, color: colors.text },
    { label: t('distance'), value: formatDistance(distanceM), color: colors.text },
    { label: t('xp'), value: formatNumber(earnedXp), color: colors.success },
  ];

  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('action')}
      cancelLabel={t('cancel')}
      onConfirm={onEnd}
      {...sheetProps}
    >
      <GradientView gradient={gradients.passport} style={styles.summary}>
        <View style={styles.tiles}>
          {visitedStops.length === 0 && <Illustration name="backpack" size={PLACE_TILE_SIZE} />}
          {visitedStops.slice(-MAX_TILE_COUNT).map(({ id, place }, index) => (
            <View key={id} style={[styles.tile, index % 2 === 1 && styles.oddTile]}>
              <PlaceTile place={place} />
            </View>
          ))}
        </View>
        <AppText variant="subheading" align="center" numberOfLines={2}>
          {tripDay.plan.title}
        </AppText>
        <View style={styles.statistics}>
          {statistics.map(({ label, value, color }) => (
            <View key={label} accessible style={styles.statistic}>
              <AppText variant="heading" color={color} align="center">
                {value}
              </AppText>
              <AppText variant="footnote" color={colors.suggestionText} align="center">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </GradientView>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.featureCard,
  },
  tiles: { flexDirection: 'row', justifyContent: 'center' },
  tile: {
    marginHorizontal: -2,
    padding: 3,
    borderRadius: radii.tile + 3,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-7deg' }],
  },
  oddTile: { transform: [{ rotate: '7deg' }] },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1 },
});
