import { normalizeText, type Area, type Coordinates } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { findEnclosingCircle } from '../../geo/circles.ts';
import { findCitiesAt } from '../../models/city.model.ts';
import { listDestinationOutlines } from '../../models/destination.model.ts';
import { createCityArea, createDestinationArea } from './areaMapping.ts';
import type { DestinationResolution } from './destinationResolution.ts';
import { resolveExactName, resolveMisspelledName } from './resolveName.ts';
import { resolveQualifiedText } from './resolveQualifiedText.ts';

export type { DestinationResolution };

const CITY_NAME_BY_NICKNAME = new Map([
  ['la', 'los angeles'],
  ['dc', 'washington'],
  ['vegas', 'las vegas'],
]);

/** Resolves a destination as a traveler types it: in any spelling, with a qualifier or one typo. */
export async function resolveDestination(
  database: Database,
  text: string,
): Promise<DestinationResolution> {
  const gazetteer = { database, destinations: await listDestinationOutlines(database) };
  const name = CITY_NAME_BY_NICKNAME.get(normalizeText(text)) ?? normalizeText(text);
  const resolution =
    (await resolveExactName(gazetteer, name)) ??
    (await resolveQualifiedText(gazetteer, text)) ??
    (await resolveMisspelledName(gazetteer, name));
  return resolution ?? { kind: 'unknown' };
}

/** Returns the catalog destination around `position`, or else the city. */
export async function findAreaAt(
  database: Database,
  position: Coordinates,
): Promise<Area | undefined> {
  const destination = findEnclosingCircle(await listDestinationOutlines(database), position);
  if (destination) return createDestinationArea(destination);

  const [city] = await findCitiesAt(database, [position]);
  return city && createCityArea(city);
}
