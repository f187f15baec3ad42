import { normalizeText, type Area, type Coordinates } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { findEnclosingCircle } from '../../geo/circles.ts';
import { findCitiesAt } from '../../models/city.model.ts';
import { listDestinationOutlines } from '../../models/destination.model.ts';
import { isInRegion, listQualifiedNames } from '../../search/qualifiers.ts';
import { findRegionTowns } from '../../search/travelRegions.ts';
import { createCityArea, createDestinationArea } from './areaMapping.ts';
import type { DestinationResolution, Gazetteer } from './destinationResolution.ts';
import { resolveExactName, resolveMisspelledName } from './resolveName.ts';
import { resolveQualifiedText } from './resolveQualifiedText.ts';

export type { DestinationResolution };

const CITY_NAME_BY_NICKNAME = new Map([
  ['la', 'los angeles'],
  ['dc', 'washington'],
  ['vegas', 'las vegas'],
]);

async function resolveCityOrCountry(
  gazetteer: Gazetteer,
  text: string,
): Promise<DestinationResolution> {
  const name = CITY_NAME_BY_NICKNAME.get(normalizeText(text)) ?? normalizeText(text);
  const resolution =
    (await resolveExactName(gazetteer, name)) ??
    (await resolveQualifiedText(gazetteer, text)) ??
    (await resolveMisspelledName(gazetteer, name));
  return resolution ?? { kind: 'unknown' };
}

async function listRegionAreas(gazetteer: Gazetteer, name: string): Promise<Area[]> {
  const towns = findRegionTowns(name) ?? [];
  const resolutions = await Promise.all(towns.map((town) => resolveCityOrCountry(gazetteer, town)));
  return resolutions.flatMap((resolution) => ('area' in resolution ? resolution.area : []));
}

/** Resolves "Bali" and "Bali, Indonesia", but not the town "Bali, India". */
async function resolveRegion(
  gazetteer: Gazetteer,
  text: string,
): Promise<DestinationResolution | undefined> {
  const areas = await listRegionAreas(gazetteer, normalizeText(text));
  for (const { name, qualifier } of listQualifiedNames(text)) {
    const namesakeAreas = await listRegionAreas(gazetteer, name);
    areas.push(...namesakeAreas.filter((area) => isInRegion(area, qualifier)));
  }
  return areas.length > 0 ? { kind: 'region', areas } : undefined;
}

/** Resolves a destination as a traveler types it: in any spelling, with a qualifier or one typo. */
export async function resolveDestination(
  database: Database,
  text: string,
): Promise<DestinationResolution> {
  const gazetteer = { database, destinations: await listDestinationOutlines(database) };
  return (await resolveRegion(gazetteer, text)) ?? resolveCityOrCountry(gazetteer, text);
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
