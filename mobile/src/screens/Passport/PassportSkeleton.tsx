import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../config/theme';
import { STAMP_COLUMN_COUNT } from './buildStampRows';

export function PassportSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={248} radius={radii.featureCard} />
      <SectionSkeleton tileHeight={102} />
      <SectionSkeleton tileHeight={138} />
    </SkeletonGroup>
  );
}

function SectionSkeleton({ tileHeight }: { tileHeight: number }) {
  return (
    <>
      <Skeleton width={110} height={20} style={styles.title} />
      <View style={styles.row}>
        {Array.from({ length: STAMP_COLUMN_COUNT }, (_, index) => (
          <Skeleton key={index} height={tileHeight} radius={radii.card} style={styles.tile} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
