import {
  MAX_ITINERARY_DAY_COUNT,
  type Area,
  type Coordinates,
  type ReplyChip,
} from '@wayfinch/common';
import { listDestinations } from '../../../models/destination.model.ts';
import { getCountryName } from '../../../search/countries.ts';
import type { ReplyContext, ReplyDraft } from '../replyContext.ts';
import { createChip } from '../text/chips.ts';
import { sortByDistance } from './tripDestinations.ts';

const MAX_DESTINATION_CHIP_COUNT = 6;
const OFFERED_DAY_COUNTS = [MAX_ITINERARY_DAY_COUNT, 7, 3];

function listNameChips(destinations: { name: string }[]): ReplyChip[] {
  return destinations.slice(0, MAX_DESTINATION_CHIP_COUNT).map(({ name }) => createChip(name));
}

/** Returns the names of all catalog destinations, and chips for the nearest or else the largest. */
async function loadOffer(
  { database, location }: ReplyContext,
  origin: Coordinates | null = location,
) {
  const destinations = await listDestinations(database);
  return {
    names: destinations.map(({ name }) => name).sort(),
    chips: listNameChips(
      origin
        ? sortByDistance(destinations, origin)
        : destinations.toSorted((first, second) => second.placeCount - first.placeCount),
    ),
  };
}

export async function askForDestination(context: ReplyContext): Promise<ReplyDraft> {
  const { chips } = await loadOffer(context);
  return {
    kind: 'clarification',
    text: context.translate('assistant.clarification.missingDestination'),
    chips,
  };
}

export async function askForLocation(context: ReplyContext): Promise<ReplyDraft> {
  const { chips } = await loadOffer(context);
  return {
    kind: 'locationRequest',
    text: context.translate('assistant.clarification.missingLocation'),
    chips,
  };
}

/** `explanation` says why the requested destination cannot be planned. */
export async function offerCatalogDestinations(
  context: ReplyContext,
  explanation: string,
  origin?: Coordinates,
): Promise<ReplyDraft> {
  const { names, chips } = await loadOffer(context, origin);
  const offer = context.translate('assistant.clarification.offer', { names });
  return { kind: 'clarification', text: `${explanation}\n\n${offer}`, chips };
}

export async function askForCityInCountry(
  context: ReplyContext,
  countryCode: string,
  destinations: Area[],
): Promise<ReplyDraft> {
  const { translate, language } = context;
  const country = getCountryName(countryCode, language);
  if (destinations.length === 0) {
    return offerCatalogDestinations(
      context,
      translate('assistant.clarification.countryWithoutGuides', { country }),
    );
  }

  const names = destinations.map(({ name }) => name);
  const combinedChip = {
    label: translate('assistant.chips.allDestinations', { context: String(names.length) }),
    text: translate('assistant.list', { names }),
  };
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.country', { country, names, count: names.length }),
    chips: [...listNameChips(destinations), ...(names.length > 1 ? [combinedChip] : [])],
  };
}

export function askWhichCity({ translate, language }: ReplyContext, areas: Area[]): ReplyDraft {
  const labels = areas.map(
    ({ name, region, countryCode }) =>
      `${name}, ${region ?? getCountryName(countryCode, language)}`,
  );
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.ambiguousDestination', { name: areas[0]?.name }),
    chips: [...new Set(labels)].map(createChip),
  };
}

export function askForShorterTrip(
  { translate }: ReplyContext,
  requestedDayCount: number,
): ReplyDraft {
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.tooManyDays', {
      requestedDayCount,
      limit: MAX_ITINERARY_DAY_COUNT,
    }),
    chips: OFFERED_DAY_COUNTS.map((count) =>
      createChip(translate('assistant.chips.planDays', { count })),
    ),
  };
}
