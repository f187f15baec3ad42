import type { TravelMode } from '@wayfinch/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface LegRowProps {
  travelMode: TravelMode;
  durationS: number;
  distanceM: number;
  trailing?: ReactNode;
}

export const travelModeIcons: Record<TravelMode, IconName> = {
  walk: 'walk',
  drive: 'car',
  transit: 'bus',
};

/** The travel between two `PlaceRow`s. */
export function LegRow({ travelMode, durationS, distanceM, trailing }: LegRowProps) {
  const { t } = useTranslation('common');
  const { formatSeconds, formatDistance } = useFormatters();
  const duration = formatSeconds(durationS);
  const distance = formatDistance(distanceM);

  return (
    <View style={styles.row}>
      <Icon name={travelModeIcons[travelMode]} size={15} color={colors.textMuted} />
      <AppText
        variant="caption"
        color={colors.textMuted}
        aria-label={t(`leg.${travelMode}`, { duration, distance })}
        style={styles.text}
      >
        {`${duration} · ${distance}`}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 30,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
