import { computeDistanceM, type Place } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { colors, radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../runtime/RuntimeContext';

export function PlaceStats({ place }: { place: Place }) {
  const { t } = useTranslation('place', { keyPrefix: 'stats' });
  const { formatDistance, formatMinutes, formatNumber } = useFormatters();
  const userLocation = useStore(useRuntime().locationStore, (state) => state.lastReading);

  return (
    <View style={styles.row}>
      {place.rating !== null && (
        <StatTile icon="star" value={formatNumber(place.rating, 1)} label={t('score')} />
      )}
      {place.origin !== 'custom' && (
        <StatTile value={formatMinutes(place.durationMinutes)} label={t('duration')} />
      )}
      {userLocation && (
        <StatTile
          value={formatDistance(computeDistanceM(userLocation, place))}
          label={t('distance')}
        />
      )}
    </View>
  );
}

function StatTile({ icon, value, label }: { icon?: IconName; value: string; label: string }) {
  return (
    <View accessible style={styles.tile}>
      <View style={styles.value}>
        {icon && <Icon name={icon} size={16} color={colors.warning} />}
        <AppText variant="subheading">{value}</AppText>
      </View>
      <AppText variant="footnote" color={colors.textMuted}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 94,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
