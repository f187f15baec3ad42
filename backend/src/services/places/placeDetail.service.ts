import { ApiError, CATALOG_LANGUAGE, type Language, type PlaceDetail } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getGuideTexts } from '../../models/guideText.model.ts';
import { listPlaceDetailRows } from '../../models/placeDetail.model.ts';
import { listVisiblePhotos } from '../../models/placePhoto.model.ts';
import { ensureGuideText } from './guideText.service.ts';

interface Viewer {
  userId: string;
  language: Language;
}

/** Omits unknown ids and private places. Never calls the model. */
export async function listPlaceDetails(
  database: Database,
  placeIds: string[],
  { userId, language }: Viewer,
): Promise<PlaceDetail[]> {
  const distinctIds = [...new Set(placeIds)];
  const [rows, photos, textByPlaceId] = await Promise.all([
    listPlaceDetailRows(database, distinctIds),
    listVisiblePhotos(database, distinctIds, userId),
    getGuideTexts(database, distinctIds, language),
  ]);

  return rows.map((row) => {
    const generatedText = textByPlaceId.get(row.id);
    const catalogLanguage = row.description ? CATALOG_LANGUAGE : null;
    return {
      ...row,
      description: generatedText ?? row.description,
      descriptionLang: generatedText ? language : catalogLanguage,
      photos: photos.flatMap(({ placeId, ...photo }) => (placeId === row.id ? photo : [])),
    };
  });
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
