import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../config/theme';

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="62%" height={42} radius={radii.card} style={styles.userMessage} />
      <Skeleton height={14} />
      <Skeleton width="55%" height={14} />
      <Skeleton height={200} radius={radii.card} />
      <Skeleton width="60%" height={20} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.md, padding: spacing.gutter, overflow: 'hidden' },
  userMessage: { alignSelf: 'flex-end' },
});
