import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';
import { FloatingHeader, ScreenHeader } from '../ScreenHeader';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { COVER_OVERLAP, useCoverHeight } from './CoverScreen';
import { GuideSkeleton } from './GuideSkeleton';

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

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.xl },
});
