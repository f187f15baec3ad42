import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientView } from '../../components/GradientView';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { PlaceTile } from '../../components/PlaceTile';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, gradients, sizes, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import { getProgressCounts } from './TripProgress';
import { useTripDay } from './useTripDay';

/** Sits on the tab bar while a trip is running, and leads back to it. */
export function RunningTripBar() {
  const { t } = useTranslation('trip');
  const navigation = useRootNavigation();
  const tripDay = useTripDay();
  if (!tripDay) return null;

  const nextPlace = tripDay.remainingStops[0]?.place;
  return (
    <GradientView gradient={gradients.passport}>
      <ScalePressable
        aria-label={t('start.resume')}
        onPress={() => navigation.navigate('Trip')}
        style={styles.bar}
      >
        {nextPlace ? (
          <PlaceTile place={nextPlace} size={sizes.chip} />
        ) : (
          <Illustration name="finishFlag" size={sizes.chip} />
        )}
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={1}>
            {nextPlace ? t('stop.nextNamed', { name: nextPlace.name }) : tripDay.plan.title}
          </AppText>
          <AppText variant="footnote" color={colors.suggestionText} numberOfLines={1}>
            {t('today.progress', getProgressCounts(tripDay))}
          </AppText>
        </View>
        <Icon name="chevron-up" />
      </ScalePressable>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
