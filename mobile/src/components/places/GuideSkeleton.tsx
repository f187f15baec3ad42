import { radii } from '../../config/theme';
import { Skeleton } from '../Skeleton';

/** The shape of a `Guide`, for a `SkeletonGroup`. */
export function GuideSkeleton() {
  return (
    <>
      <Skeleton height={68} radius={radii.round} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
    </>
  );
}
