import { CATALOG_LANGUAGE, type Language, type PlaceDetail } from '@wayfinch/common';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { selectGuideText } from './guideText.model.ts';
import { getImagePath } from './image.model.ts';
import { PLACE_COLUMNS } from './place.model.ts';
import { selectVisiblePhotosJson } from './placePhoto.model.ts';
import { createIdOperand } from './sqlExpressions.ts';

export interface Viewer {
  userId: string;
  language: Language;
}

const DETAIL_COLUMNS = [
  'localName',
  'address',
  'reason',
  'localTip',
  'priceLevel',
  'isIndoor',
  'isChildFriendly',
  'isReservationRecommended',
  'description',
  'sources',
] as const;

/** Omits unknown ids and private places. A generated description replaces the catalog's. */
export async function listVisiblePlaceDetails(
  database: Database,
  placeIds: string[],
  { userId, language }: Viewer,
): Promise<PlaceDetail[]> {
  const rows = await database
    .selectFrom('places')
    .select([...PLACE_COLUMNS, ...DETAIL_COLUMNS])
    .select(selectVisiblePhotosJson(userId).as('photos'))
    .select(selectGuideText(sql`places.id::text`, language).as('generatedText'))
    .where('id', '=', createIdOperand(placeIds))
    .where('origin', '=', 'catalog')
    .execute();

  return rows.map(({ generatedText, photos, ...row }) => {
    const catalogLanguage = row.description ? CATALOG_LANGUAGE : null;
    return {
      ...row,
      description: generatedText ?? row.description,
      descriptionLang: generatedText ? language : catalogLanguage,
      photos: photos.map((photo) => ({ ...photo, url: getImagePath(photo.imageId) })),
    };
  });
}
