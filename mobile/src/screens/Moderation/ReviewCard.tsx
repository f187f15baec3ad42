import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';

type DecisionButtonProps = Pick<ButtonProps, 'label' | 'isLoading' | 'onPress'>;

interface ReviewCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  trailing?: ReactNode;
  rejectButton: DecisionButtonProps;
  acceptButton: DecisionButtonProps;
  children: ReactNode;
}

const SKELETON_COUNT = 3;

export function ReviewCard({ rejectButton, acceptButton, children, ...rowProps }: ReviewCardProps) {
  const isOnline = useIsOnline();
  const sharedButtonProps = {
    size: 'medium',
    isDisabled: !isOnline || rejectButton.isLoading || acceptButton.isLoading,
    style: styles.fill,
  } as const;

  return (
    <View role="article" aria-label={rowProps.title}>
      <Card style={styles.card}>
        <ListRow {...rowProps} style={styles.header} />
        {children}
        <View style={styles.row}>
          <Button {...sharedButtonProps} {...rejectButton} icon="close" variant="destructive" />
          <Button {...sharedButtonProps} {...acceptButton} icon="checkmark" variant="solid" />
        </View>
      </Card>
    </View>
  );
}

export function ReviewCardSkeletons() {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.round} />
            <Skeleton width="45%" height={14} />
          </View>
          <Skeleton height={72} radius={radii.tile} />
          <View style={styles.row}>
            <Skeleton height={sizes.touchTarget} radius={radii.round} style={styles.fill} />
            <Skeleton height={sizes.touchTarget} radius={radii.round} style={styles.fill} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { minHeight: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
