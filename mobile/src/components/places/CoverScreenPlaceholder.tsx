import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';
import { FloatingHeader, ScreenHeader } from '../ScreenHeader';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { COVER_OVERLAP, useCoverHeight } from './CoverScreen';

/** The loading or failed state of a `CoverScreen`. */
export function CoverScreenPlaceholder({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => unknown;
}) {
  const coverHeight = useCoverHeight();

  if (error) {
    return (
      <Screen isScrollable header={<ScreenHeader />}>
        <ErrorState error={error} onRetry={onRetry} />
      </Screen>
    );
  }

  return (
    <Screen isFullBleed header={<FloatingHeader backVariant="scrim" />}>
      <SkeletonGroup>
        <Skeleton height={coverHeight - COVER_OVERLAP} radius={0} />
        <View style={styles.panel}>
          <Skeleton width="30%" height={12} />
          <Skeleton width="70%" height={28} />
          <GuideSkeleton />
        </View>
      </SkeletonGroup>
    </Screen>
  );
}

/** The shape of `ListenControl` and `GuideText`, for a `SkeletonGroup`. */
export function GuideSkeleton() {
  return (
    <>
      <Skeleton height={68} radius={radii.round} style={styles.listenControl} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.xl },
  listenControl: { marginBottom: spacing.sm },
});
