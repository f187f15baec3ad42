import { MAX_ITINERARY_DAY_COUNT, type Area } from '@wayfinch/common';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import { findAreaAt, type DestinationResolution } from '../../places/area.service.ts';
import type { ReplyContext, ReplyDraft } from '../replyContext.ts';
import {
  askForCityInCountry,
  askForCityInRegion,
  askForDestination,
  askForLocation,
  askWhichCity,
  offerCatalogDestinations,
} from './clarifications.ts';
import { resolveDestinationName } from './resolveDestinationName.ts';
import { sanitizeName } from './resolveSuggestions.ts';
import { getAreaId } from './tripDestinations.ts';

interface RequestedArea {
  area: Area;
  dayCount: number | null;
}

export interface TripAreas {
  requestedAreas: RequestedArea[];
  /** The requested destinations that are left out because they were not found. */
  skippedNames: string[];
}

interface ResolvedName {
  name: string;
  dayCount: number | null;
  resolution: DestinationResolution;
}

async function resolveUserArea(context: ReplyContext): Promise<TripAreas | ReplyDraft> {
  if (!context.location) return askForLocation(context);

  const area = await findAreaAt(context.database, context.location);
  if (!area)
    return offerCatalogDestinations(
      context,
      context.translate('assistant.clarification.nothingNearby'),
      context.location,
    );
  return { requestedAreas: [{ area, dayCount: null }], skippedNames: [] };
}

function listRequestedAreas(resolvedNames: ResolvedName[]): RequestedArea[] {
  const requestedAreas = resolvedNames.flatMap(({ resolution, dayCount }) =>
    'area' in resolution ? [{ area: resolution.area, dayCount }] : [],
  );
  const areaIds = requestedAreas.map(({ area }) => getAreaId(area));
  return requestedAreas.filter(({ area }, index) => areaIds.indexOf(getAreaId(area)) === index);
}

/** In "Portugal: Lisbon and Porto", the country is covered by its cities. */
function isSkipped({ resolution }: ResolvedName, requestedAreas: RequestedArea[]): boolean {
  const countryCodes = requestedAreas.map(({ area }) => area.countryCode);
  if (resolution.kind === 'country') return !countryCodes.includes(resolution.countryCode);
  if (resolution.kind === 'region') {
    return !resolution.areas.some(({ countryCode }) => countryCodes.includes(countryCode));
  }
  return resolution.kind === 'unknown';
}

async function askAboutName(
  context: ReplyContext,
  { name, resolution }: ResolvedName,
): Promise<ReplyDraft> {
  if (resolution.kind === 'country') {
    return askForCityInCountry(context, resolution.destinations);
  }
  if (resolution.kind === 'region') return askForCityInRegion(context, resolution.areas);
  return offerCatalogDestinations(
    context,
    context.translate('assistant.clarification.unknownDestination', { name }),
  );
}

/** Returns the areas of the trip, or the one question that the traveler has to answer first. */
export async function resolveTripAreas(
  context: ReplyContext,
  trip: TripRequest,
): Promise<TripAreas | ReplyDraft> {
  if (trip.isNearUser) return resolveUserArea(context);

  const resolvedNames = await Promise.all(
    trip.destinations
      .slice(0, MAX_ITINERARY_DAY_COUNT)
      .map(async (destination): Promise<ResolvedName> => {
        const name = sanitizeName(destination.name);
        return {
          ...destination,
          name,
          resolution: await resolveDestinationName(context.database, name),
        };
      }),
  );
  const [firstName] = resolvedNames;
  if (!firstName) return askForDestination(context, trip.interests);

  for (const { resolution } of resolvedNames) {
    if (resolution.kind === 'ambiguous') return askWhichCity(context, resolution.areas);
  }

  const requestedAreas = listRequestedAreas(resolvedNames);
  if (requestedAreas.length === 0) return askAboutName(context, firstName);

  const skippedNames = resolvedNames
    .filter((resolvedName) => isSkipped(resolvedName, requestedAreas))
    .map(({ name }) => name);
  return { requestedAreas, skippedNames };
}
