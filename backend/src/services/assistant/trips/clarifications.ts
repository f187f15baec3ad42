import {
  formatCityName,
  MAX_ITINERARY_DAY_COUNT,
  type Area,
  type Coordinates,
  type Interest,
  type Language,
  type ReplyChip,
} from '@wayfinch/common';
import { sortByDistance } from '../../../geo/circles.ts';
import { listDestinationsByInterests } from '../../../models/destinationRanking.model.ts';
import { getCountryName } from '../../../search/countries.ts';
import type { ReplyContext, ReplyDraft } from '../replyContext.ts';
import { createChip } from '../text/chips.ts';

const MAX_DESTINATION_CHIP_COUNT = 6;
const OFFERED_DAY_COUNTS = [MAX_ITINERARY_DAY_COUNT, 7, 3];

/** `resolveDestination` accepts this form. */
function getQualifiedName({ name, region, countryCode }: Area, language: Language): string {
  return `${name}, ${region ?? getCountryName(countryCode, language)}`;
}

function listNameChips(destinations: { name: string }[], language: Language): ReplyChip[] {
  return destinations
    .slice(0, MAX_DESTINATION_CHIP_COUNT)
    .map(({ name }) => createChip(formatCityName(name, language)));
}

export async function askForDestination(
  { database, language, translate }: ReplyContext,
  interests: Interest[],
): Promise<ReplyDraft> {
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.missingDestination'),
    chips: listNameChips(await listDestinationsByInterests(database, interests), language),
  };
}

export async function askForLocation({
  database,
  language,
  translate,
}: ReplyContext): Promise<ReplyDraft> {
  return {
    kind: 'locationRequest',
    text: translate('assistant.clarification.missingLocation'),
    chips: listNameChips(await listDestinationsByInterests(database, []), language),
  };
}

/** Follows `explanation` with every catalog destination, and chips for those nearest to `origin`. */
export async function offerCatalogDestinations(
  { database, language, translate }: ReplyContext,
  explanation: string,
  origin?: Coordinates,
): Promise<ReplyDraft> {
  const destinations = await listDestinationsByInterests(database, []);
  const names = destinations
    .map(({ name }) => formatCityName(name, language))
    .sort(new Intl.Collator(language).compare);
  return {
    kind: 'clarification',
    text: `${explanation}\n\n${translate('assistant.clarification.offer', { names })}`,
    chips: listNameChips(origin ? sortByDistance(destinations, origin) : destinations, language),
  };
}

export function explainMissingPlaces(context: ReplyContext, areas: Area[]): Promise<ReplyDraft> {
  const names = areas.map((area) => getQualifiedName(area, context.language));
  const explanation = context.translate('assistant.clarification.noPlaces', { names });
  return offerCatalogDestinations(context, explanation, areas[0]);
}

export function explainEmptySchedule({ translate }: ReplyContext): ReplyDraft {
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.nothingFits'),
    chips: [createChip(translate('assistant.chips.planFullDay'))],
  };
}

export async function askForCityInCountry(
  context: ReplyContext,
  destinations: Area[],
): Promise<ReplyDraft> {
  const { translate, language } = context;
  if (destinations.length === 0) {
    return offerCatalogDestinations(
      context,
      translate('assistant.clarification.countryWithoutGuides'),
    );
  }

  const names = destinations.map(({ name }) => name);
  const combinedChip = {
    label: translate('assistant.chips.allDestinations', { context: String(names.length) }),
    text: translate('assistant.list', { names }),
  };
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.country', { names, count: names.length }),
    chips: [...listNameChips(destinations, language), ...(names.length > 1 ? [combinedChip] : [])],
  };
}

export function askForCityInRegion(
  { translate, language }: ReplyContext,
  areas: Area[],
): ReplyDraft {
  const names = areas.map(({ name }) => name);
  const key = names.length > 0 ? 'region' : 'regionWithoutTowns';
  return {
    kind: 'clarification',
    text: translate(`assistant.clarification.${key}`, { names, count: names.length }),
    chips: areas.map((area) => {
      const label = formatCityName(area.name, language);
      return { label, text: area.destinationId ? label : getQualifiedName(area, language) };
    }),
  };
}

export function askWhichCity({ translate, language }: ReplyContext, areas: Area[]): ReplyDraft {
  const labels = areas.map((area) => getQualifiedName(area, language));
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.ambiguousDestination', {
      labels,
      count: areas.length,
    }),
    chips: [...new Set(labels)].map(createChip),
  };
}

export function askForShorterTrip({ translate }: ReplyContext): ReplyDraft {
  return {
    kind: 'clarification',
    text: translate('assistant.clarification.tooManyDays', { limit: MAX_ITINERARY_DAY_COUNT }),
    chips: OFFERED_DAY_COUNTS.map((count) =>
      createChip(translate('assistant.chips.planDays', { count })),
    ),
  };
}
