import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { radii, spacing } from '../../../config/theme';
import { AUTHOR_AVATAR_SIZE } from '../AuthorRow';

export function PostSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.author}>
            <Skeleton width={AUTHOR_AVATAR_SIZE} height={AUTHOR_AVATAR_SIZE} radius={radii.round} />
            <Skeleton width="40%" height={14} />
          </View>
          <Skeleton height={14} />
          <Skeleton width="65%" height={14} />
          <Skeleton height={200} radius={radii.card} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
