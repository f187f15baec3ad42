import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../config/theme';
import { PODIUM_STEPS } from './Podium';

export function LeaderboardSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.podium}>
        {PODIUM_STEPS.map(({ rank, height, avatarSize }) => (
          <View key={rank} style={styles.column}>
            <Skeleton width={avatarSize} height={avatarSize} radius={radii.round} />
            <Skeleton width="60%" height={14} />
            <Skeleton width="45%" height={12} />
            <Skeleton height={height} radius={radii.tile} />
          </View>
        ))}
      </View>
      <Skeleton height={290} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: 14, padding: spacing.gutter, paddingTop: spacing.sm, overflow: 'hidden' },
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
