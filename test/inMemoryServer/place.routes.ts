import {
  ApiError,
  computeDistanceM,
  languageSchema,
  nearbyQuerySchema,
  normalizeText,
  parseRequest,
  placeDetailsQuerySchema,
  placeSearchQuerySchema,
  viewportQuerySchema,
  type Area,
  type Coordinates,
  type Place,
  type PlaceDetail,
  type ViewportQuery,
} from '@wayfinch/common';
import { z } from 'zod';
import { DESTINATIONS } from './destinationFixtures.ts';
import type { InMemoryRoutes } from './inMemoryRouter.ts';
import type { InMemoryAccount } from './user.routes.ts';

const AREAS: Area[] = DESTINATIONS.map((destination) => ({
  ...destination,
  region: null,
  destinationId: destination.id,
}));

/** Converts the values of axios `params` to the strings that a query string would carry. */
const queryStringSchema = z.record(z.string(), z.coerce.string().optional());

export function createPlaceDetail(place: Place, fields: Partial<PlaceDetail> = {}): PlaceDetail {
  return {
    ...place,
    localName: null,
    address: 'Rua Augusta 1',
    reason: null,
    localTip: 'Come early.',
    priceLevel: 1,
    isIndoor: false,
    isChildFriendly: true,
    isReservationRecommended: false,
    description: `This is ${place.name}. It is very old.`,
    descriptionLang: 'en',
    photos: [],
    sources: [],
    ...fields,
  };
}

function isInViewport({ lat, lng }: Place, { south, west, north, east }: ViewportQuery): boolean {
  const isLngInside = west <= east ? west <= lng && lng <= east : west <= lng || lng <= east;
  return isLngInside && south <= lat && lat <= north;
}

function findArea(point: Coordinates): Area | null {
  return AREAS.find((area) => computeDistanceM(area, point) <= area.radiusM) ?? null;
}

function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('NOT_FOUND', `No item has id ${id}`);
  return item;
}

export function createPlaceRoutes(places: PlaceDetail[], account: InMemoryAccount): InMemoryRoutes {
  return {
    'GET /places': (request) => {
      const { query } = parseRequest(
        placeSearchQuerySchema,
        queryStringSchema.parse(request.query),
      );
      const matchesQuery = ({ name }: Place | Area) =>
        normalizeText(name).includes(normalizeText(query));
      return {
        items: places.filter(matchesQuery),
        areas: AREAS.filter(matchesQuery),
        nextCursor: null,
      };
    },
    'GET /places/nearby': ({ query }) => {
      const circle = parseRequest(nearbyQuerySchema, queryStringSchema.parse(query));
      const items = places.filter((place) => computeDistanceM(circle, place) <= circle.radiusM);
      return { items, area: findArea(circle), nextCursor: null };
    },
    'GET /places/viewport': ({ query }) => {
      const viewport = parseRequest(viewportQuerySchema, queryStringSchema.parse(query));
      const { south, west, north, east, category } = viewport;
      const items = places
        .filter((place) => isInViewport(place, viewport))
        .filter((place) => !category || place.category === category);
      const area = findArea({ lat: (south + north) / 2, lng: (west + east) / 2 });
      return { items, area, isTruncated: false, nextCursor: null };
    },
    'GET /places/details': ({ query }) => {
      const { ids } = parseRequest(placeDetailsQuerySchema, query);
      return { items: places.filter(({ id }) => ids.includes(id)), nextCursor: null };
    },
    'GET /places/:id': ({ id }) => getById(places, id),
    'POST /places/:id/descriptions': ({ id, headers }) => {
      if (!account.user.hasAiConsent)
        throw new ApiError('AI_CONSENT_REQUIRED', 'hasAiConsent is false');
      return Object.assign(getById(places, id), {
        description: 'A generated description.',
        descriptionLang: languageSchema.parse(headers['Accept-Language']),
      });
    },
    'GET /destinations': () => ({ items: DESTINATIONS, nextCursor: null }),
    'GET /destinations/:id': ({ id }) => getById(DESTINATIONS, id),
    'POST /destinations/:id/histories': ({ id, headers }) => ({
      ...getById(DESTINATIONS, id),
      history: 'A translated history.',
      historyLang: languageSchema.parse(headers['Accept-Language']),
    }),
  };
}
