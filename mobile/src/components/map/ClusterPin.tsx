import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import type { PlaceAppearance } from '../PlaceTile';
import { PlacePin } from './PlacePin';

const MAX_DISPLAYED_COUNT = 99;

/** The pin of a cluster's main place, with the size of the cluster. */
export function ClusterPin({ place, count }: { place: PlaceAppearance; count: number }) {
  return (
    <View style={styles.container}>
      <PlacePin place={place} />
      <View style={styles.badge}>
        <AppText variant="tag" allowFontScaling={false}>
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A native marker clips whatever lies outside its bounds.
  container: { padding: 2 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
});
