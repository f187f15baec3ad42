import { PLACES_MAP_HEIGHT } from '../../../components/map/PlacesMap';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { radii } from '../../../config/theme';

const SOURCE_CARD_HEIGHT = 70;

export function ResultsSkeleton() {
  return (
    <>
      <Skeleton height={SOURCE_CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={PLACES_MAP_HEIGHT} radius={radii.card} />
      <SkeletonRows />
    </>
  );
}
