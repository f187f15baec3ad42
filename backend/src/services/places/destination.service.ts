import {
  ApiError,
  CATALOG_LANGUAGE,
  coordinatesSchema,
  destinationDetailSchema,
  type Destination,
  type DestinationDetail,
  type DestinationsQuery,
  type Language,
  type Page,
} from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { sortByDistance } from '../../geo/circles.ts';
import { findDestination, listDestinations } from '../../models/destination.model.ts';
import { findGuideText } from '../../models/guideText.model.ts';
import { listCandidatePlaces } from '../../models/place.model.ts';
import { ensureGuideText } from './guideText.service.ts';

const TOP_PLACE_COUNT = 10;

export async function getDestinationPage(
  database: Database,
  { limit, ...coordinates }: DestinationsQuery,
): Promise<Page<Destination>> {
  const position = coordinatesSchema.safeParse(coordinates).data;
  const rows = await listDestinations(database);
  const destinations = rows.map(({ alternateNames, ...destination }) => destination);
  const items = position ? sortByDistance(destinations, position) : destinations;
  return { items: items.slice(0, limit), nextCursor: null };
}

export async function getDestinationDetail(
  database: Database,
  destinationId: string,
  language: Language,
): Promise<DestinationDetail> {
  const row = await findDestination(database, destinationId);
  if (!row) throw new ApiError('NOT_FOUND', `Destination ${destinationId} not found`);

  const [places, translatedHistory] = await Promise.all([
    listCandidatePlaces(database, { ...row, destinationId }),
    findGuideText(database, { subjectId: destinationId, language }),
  ]);
  // Parsing removes the columns that the response does not include.
  return destinationDetailSchema.parse({
    ...row,
    history: translatedHistory ?? row.history,
    historyLang: translatedHistory ? language : CATALOG_LANGUAGE,
    topPlaces: places.slice(0, TOP_PLACE_COUNT),
  });
}

export async function translateDestinationHistory(
  dependencies: Dependencies,
  {
    userId,
    destinationId,
    language,
  }: { userId: string; destinationId: string; language: Language },
): Promise<DestinationDetail> {
  const destination = await getDestinationDetail(dependencies.database, destinationId, language);
  if (destination.historyLang === language) return destination;

  const { name, countryCode, history } = destination;
  await ensureGuideText(dependencies, {
    userId,
    key: { subjectId: destinationId, language },
    input: {
      subject: 'destination',
      name,
      type: null,
      city: null,
      countryCode,
      sourceText: history,
    },
  });
  return getDestinationDetail(dependencies.database, destinationId, language);
}
