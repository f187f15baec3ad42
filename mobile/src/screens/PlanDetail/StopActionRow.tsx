import type { Plan, PlanDay, Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, MAX_TILE_FONT_SCALE } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ScalePressable, type ScalePressableProps } from '../../components/ScalePressable';
import { colors, radii, spacing } from '../../config/theme';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useMoveStop } from './useMoveStop';

interface StopActionRowProps {
  plan: Plan;
  day: PlanDay;
  stop: Stop;
  onOpenPlace: () => void;
}

export function StopActionRow({ plan, day, stop, onOpenPlace }: StopActionRowProps) {
  const { t } = useTranslation('plans');
  const { openDirections } = useExternalApps();
  const moveStop = useMoveStop(plan.id, day);
  const index = day.stops.indexOf(stop);
  const travelMode = stop.legTravelMode ?? plan.travelMode;

  return (
    <View style={styles.row}>
      <ActionTile label={t('stop.details')} icon="information-circle" onPress={onOpenPlace} />
      <ActionTile
        label={t('directions')}
        icon="navigate"
        onPress={() => openDirections({ destination: stop.place, travelMode })}
      />
      <ActionTile
        label={t('stop.moveUp')}
        icon="arrow-up"
        isDisabled={index === 0}
        onPress={() => moveStop(index, index - 1)}
      />
      <ActionTile
        label={t('stop.moveDown')}
        icon="arrow-down"
        isDisabled={index === day.stops.length - 1}
        onPress={() => moveStop(index, index + 1)}
      />
    </View>
  );
}

function ActionTile({
  label,
  icon,
  ...pressableProps
}: ScalePressableProps & { label: string; icon: IconName }) {
  return (
    <ScalePressable aria-label={label} style={styles.tile} {...pressableProps}>
      <Icon name={icon} color={colors.link} />
      <AppText variant="overline" align="center" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
