import type { Plan, Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { travelModeIcons } from '../../components/LegRow';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, fontFamilies, sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useStopLeg } from './useStopLeg';

export function NextStopLink({ plan, stop }: { plan: Plan; stop: Stop }) {
  const { t } = useTranslation('trip');
  const { formatSeconds } = useFormatters();
  const { travelMode, leg, openDirections } = useStopLeg(plan, stop);
  const { name } = stop.place;

  return (
    <ScalePressable
      aria-label={t('stop.directionsTo', { name })}
      onPress={openDirections}
      style={styles.row}
    >
      <Icon name={travelModeIcons[travelMode]} size={18} color={colors.cardTextMuted} />
      <View style={styles.texts}>
        <AppText variant="label" color={colors.cardTextMuted} style={styles.detail}>
          {t('stop.nextPrefix')}
        </AppText>
        <AppText variant="label" color={colors.cardText} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {leg && (
          <AppText variant="label" color={colors.cardTextMuted} style={styles.detail}>
            {`· ${formatSeconds(leg.durationS)}`}
          </AppText>
        )}
      </View>
      <Icon name="navigate" size={19} color={colors.cardLink} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  detail: { flexShrink: 0, fontFamily: fontFamilies.medium },
  name: { flexShrink: 1 },
});
