import type { Area } from '@wayfinch/common';
import { uniqBy } from 'es-toolkit';
import type { DestinationFacts } from '../../../clients/aiClient.ts';
import type { Database } from '../../../database/database.ts';
import { sortByDistance } from '../../../geo/circles.ts';
import { listDayTripDestinations } from '../../../itinerary/dayTrips.ts';
import type { ItineraryDestination } from '../../../itinerary/itinerary.types.ts';
import { findDestination, listDestinationOutlines } from '../../../models/destination.model.ts';
import { listCandidatePlaces, type CandidatePlace } from '../../../models/place.model.ts';
import { createDestinationArea } from '../../places/areaMapping.ts';

export interface TripDestination extends ItineraryDestination {
  area: Area;
  guide: DestinationFacts['guide'];
  candidates: CandidatePlace[];
}

/** The id by which the scheduler knows the area. */
export function getAreaId({ destinationId, lat, lng }: Area): string {
  return destinationId ?? `${lat},${lng}`;
}

export function removeDuplicateAreas(areas: Area[]): Area[] {
  return uniqBy(areas, getAreaId);
}

async function loadTripDestination(database: Database, area: Area): Promise<TripDestination> {
  const [candidates, row] = await Promise.all([
    listCandidatePlaces(database, area),
    area.destinationId === null ? undefined : findDestination(database, area.destinationId),
  ]);
  return {
    id: getAreaId(area),
    area,
    lat: area.lat,
    lng: area.lng,
    timeZone: area.timeZone,
    longLegTravelMode: row?.longLegTravelMode ?? 'transit',
    guide: row
      ? { tagline: row.tagline, history: row.history, facts: row.facts, stayAreas: row.stayAreas }
      : null,
    candidates,
  };
}

export function loadTripDestinations(
  database: Database,
  areas: Area[],
): Promise<TripDestination[]> {
  return Promise.all(areas.map((area) => loadTripDestination(database, area)));
}

/** Returns `areas`, followed by the catalog destinations that are a day trip away from one. */
export async function addDayTripAreas(database: Database, areas: Area[]): Promise<Area[]> {
  const catalogDestinations = await listDestinationOutlines(database);
  const dayTripAreas = areas
    .flatMap((area) =>
      listDayTripDestinations({ ...area, id: getAreaId(area) }, catalogDestinations),
    )
    .map(createDestinationArea);
  return removeDuplicateAreas([...areas, ...dayTripAreas]);
}

/** Makes each of `places` a candidate of the nearest destination, unless it is a candidate already. */
export function addCandidates(
  destinations: TripDestination[],
  places: CandidatePlace[],
): TripDestination[] {
  const newPlaceById = new Map(places.map((place) => [place.id, place]));
  for (const { id } of destinations.flatMap(({ candidates }) => candidates))
    newPlaceById.delete(id);

  return destinations.map((destination) => {
    const newPlaces = [...newPlaceById.values()].filter(
      (place) => sortByDistance(destinations, place)[0] === destination,
    );
    return { ...destination, candidates: [...destination.candidates, ...newPlaces] };
  });
}
