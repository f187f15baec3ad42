import type { Place, PlaceCategory, PlacePhoto } from '@wayfinch/common';
import { useState } from 'react';
import { Cover } from '../../components/Cover';
import type { IllustrationName } from '../../config/illustrations';
import { gradients } from '../../config/theme';
import { PhotoCarousel } from './PhotoCarousel';

interface PlaceCoverProps {
  place: Place;
  photos: PlacePhoto[];
  height: number;
}

const sideIllustrations: Record<PlaceCategory, IllustrationName[]> = {
  monument: ['park', 'park'],
  museum: ['ticket', 'sparkles'],
  nature: ['forest', 'park'],
  food: ['wineBar', 'cafe'],
  viewpoint: ['camera', 'park'],
};

/** The photos that load, or the illustration when none does. */
export function PlaceCover({ place, photos, height }: PlaceCoverProps) {
  const [failedImageIds, setFailedImageIds] = useState<string[]>([]);
  const usablePhotos = photos.filter(({ imageId }) => !failedImageIds.includes(imageId));

  if (usablePhotos.length === 0) {
    const illustrations = [place.type, ...sideIllustrations[place.category]];
    return (
      <Cover gradient={gradients[place.category]} illustrations={illustrations} height={height} />
    );
  }

  return (
    <Cover gradient={gradients[place.category]} illustrations={[]} height={height}>
      <PhotoCarousel
        placeName={place.name}
        photos={usablePhotos}
        height={height}
        onPhotoError={({ imageId }) => setFailedImageIds((imageIds) => [...imageIds, imageId])}
      />
    </Cover>
  );
}
