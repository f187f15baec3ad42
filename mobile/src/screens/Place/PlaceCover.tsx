import type { Place, PlaceCategory, PlacePhoto } from '@wayfinch/common';
import { Cover } from '../../components/Cover';
import type { IllustrationName } from '../../config/illustrations';
import { gradients } from '../../config/theme';
import { PhotoCarousel } from './PhotoCarousel';

interface PlaceCoverProps {
  place: Place;
  photos: PlacePhoto[];
  height: number;
  onPhotoError: (photo: PlacePhoto) => void;
}

const sideIllustrations: Record<PlaceCategory, IllustrationName[]> = {
  monument: ['park', 'park'],
  museum: ['ticket', 'sparkles'],
  nature: ['forest', 'park'],
  food: ['wineBar', 'cafe'],
  viewpoint: ['camera', 'park'],
};

/** The photos, or the illustration when there is none. */
export function PlaceCover({ place, photos, height, onPhotoError }: PlaceCoverProps) {
  if (photos.length === 0) {
    const illustrations = [place.type, ...sideIllustrations[place.category]];
    return (
      <Cover gradient={gradients[place.category]} illustrations={illustrations} height={height} />
    );
  }

  return (
    <Cover gradient={gradients[place.category]} illustrations={[]} height={height}>
      <PhotoCarousel
        placeName={place.name}
        photos={photos}
        height={height}
        onPhotoError={onPhotoError}
      />
    </Cover>
  );
}
