import { normalizeText, type Area } from '@wayfinch/common';
import { findEnclosingCircle } from '../../geo/circles.ts';
import type { CityRow, WeightedCity } from '../../models/city.model.ts';
import type { DestinationOutline } from '../../models/destination.model.ts';

export interface WeightedArea {
  area: Area;
  weight: number;
}

export function listDestinationNames({ name, alternateNames }: DestinationOutline): string[] {
  return [name, ...alternateNames].map(normalizeText);
}

export function createDestinationArea(destination: DestinationOutline): Area {
  const { id, name, countryCode, timeZone, lat, lng, radiusM } = destination;
  return { name, region: null, countryCode, timeZone, lat, lng, radiusM, destinationId: id };
}

export function createCityArea(city: CityRow): Area {
  const { name, region, countryCode, timeZone, lat, lng, radiusM } = city;
  return { name, region, countryCode, timeZone, lat, lng, radiusM, destinationId: null };
}

/** The gazetteer's Lisbon is the catalog's Lisbon; a district of it remains an area of its own. */
function createArea(city: CityRow, destinations: DestinationOutline[]): Area {
  const destination = findEnclosingCircle(destinations, city);
  return destination && listDestinationNames(destination).includes(normalizeText(city.name))
    ? createDestinationArea(destination)
    : createCityArea(city);
}

export function createWeightedAreas(
  cities: WeightedCity[],
  destinations: DestinationOutline[],
): WeightedArea[] {
  return cities.map((city) => ({ area: createArea(city, destinations), weight: city.weight }));
}

/** Sorts by weight, and keeps one of the areas whose labels a traveler could not tell apart. */
export function rankAreas(weightedAreas: WeightedArea[]): WeightedArea[] {
  const areaByLabel = new Map<string, WeightedArea>();
  for (const entry of weightedAreas.toSorted((first, second) => second.weight - first.weight)) {
    const label = [entry.area.name, entry.area.region, entry.area.countryCode].join();
    if (!areaByLabel.has(label)) areaByLabel.set(label, entry);
  }
  return [...areaByLabel.values()];
}
