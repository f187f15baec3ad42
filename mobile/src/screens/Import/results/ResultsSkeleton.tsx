import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { radii } from '../../../config/theme';
import { RESULTS_MAP_HEIGHT } from './ResultsMap';

const SOURCE_CARD_HEIGHT = 70;

export function ResultsSkeleton() {
  return (
    <>
      <Skeleton height={SOURCE_CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={RESULTS_MAP_HEIGHT} radius={radii.card} />
      <SkeletonRows />
    </>
  );
}
