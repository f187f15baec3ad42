import { ApiError, type PlaceDetail } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listVisiblePlaceDetails, type Viewer } from '../../models/placeDetail.model.ts';
import { ensureGuideText } from './guideText.service.ts';

/** Omits unknown ids and private places. Never calls the model. */
export function listPlaceDetails(
  database: Database,
  placeIds: string[],
  viewer: Viewer,
): Promise<PlaceDetail[]> {
  return listVisiblePlaceDetails(database, placeIds, viewer);
}

export async function getPlaceDetail(
  database: Database,
  placeId: string,
  viewer: Viewer,
): Promise<PlaceDetail> {
  const [place] = await listPlaceDetails(database, [placeId], viewer);
  if (!place) throw new ApiError('NOT_FOUND', `Place ${placeId} not found`);
  return place;
}

/** The description stays as it was when the model does not know the place. */
export async function generatePlaceDescription(
  dependencies: Dependencies,
  { userId, placeId, language }: Viewer & { placeId: string },
): Promise<PlaceDetail> {
  const place = await getPlaceDetail(dependencies.database, placeId, { userId, language });
  if (place.descriptionLang === language) return place;

  const { name, type, city, countryCode, description } = place;
  await ensureGuideText(dependencies, {
    userId,
    key: { subjectId: placeId, language },
    input: { subject: 'place', name, type, city, countryCode, sourceText: description },
  });
  return getPlaceDetail(dependencies.database, placeId, { userId, language });
}
