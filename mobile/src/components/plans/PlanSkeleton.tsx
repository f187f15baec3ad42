import { StyleSheet, View } from 'react-native';
import { colors, mapColors, radii, sizes, spacing } from '../../config/theme';
import { Screen } from '../Screen';
import { FloatingHeader } from '../ScreenHeader';
import { Skeleton, SkeletonRows } from '../Skeleton';

/** A map above a panel with a title, day tabs and stops. */
export function PlanSkeleton() {
  return (
    <Screen isFullBleed header={<FloatingHeader backVariant="frosted" />} contentStyle={styles.map}>
      <View style={styles.panel}>
        <Skeleton width="60%" height={28} />
        <Skeleton width="35%" height={14} />
        <View style={styles.tabs}>
          <Skeleton width={88} height={sizes.chip} radius={radii.round} />
          <Skeleton width={88} height={sizes.chip} radius={radii.round} />
        </View>
        <SkeletonRows rowCount={5} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { justifyContent: 'flex-end', backgroundColor: mapColors.land },
  panel: {
    height: '72%',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  tabs: { flexDirection: 'row', gap: spacing.sm },
});
