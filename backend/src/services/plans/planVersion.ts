import findTimeZone from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import {
  ApiError,
  createNextVersion,
  getStopIds,
  indexStopsById,
  listEditPlaceIds,
  listRestoredStopIds,
  toCustomPlace,
  type CustomPlace,
  type Place,
  type Plan,
  type PlanEdit,
  type Stop,
} from '@wayfinch/common';
import isMatch from 'es-toolkit/compat/isMatch';
import type { Database } from '../../database/database.ts';
import { insertPrivatePlaces, listPlacesByIds } from '../../models/place.model.ts';
import { listAccessiblePlaces } from '../../models/placeAccess.model.ts';
import {
  deleteVisitedStops,
  listRemovedStops,
  markStopsRemoved,
  updateVisitedStops,
  upsertStops,
} from '../../models/stop.model.ts';

interface EditInput {
  userId: string;
  edit: PlanEdit;
  customPlaces: CustomPlace[];
  createdAt: string;
}

function locateCustomPlace(customPlace: CustomPlace): Place {
  const { lat, lng } = customPlace;
  return {
    ...toCustomPlace(customPlace),
    countryCode: iso1A2Code([lng, lat], { level: 'territory' }),
    timeZone: findTimeZone(lat, lng),
  };
}

/**
 * Returns the stored pins that equal the submitted ones, so a pin can be saved again after its
 * plan was deleted. An existing id with other values is subject to the access check.
 */
async function storePins(transaction: Database, pins: CustomPlace[]): Promise<Place[]> {
  if (pins.length === 0) return [];
  await insertPrivatePlaces(transaction, pins.map(locateCustomPlace));
  const pinIds = pins.map(({ id }) => id);
  const places = await listPlacesByIds(transaction, pinIds);
  return places.filter((place) => pins.some((pin) => pin.id === place.id && isMatch(place, pin)));
}

/** Creates the pins that `edit` names, and returns its places to which the user has access. */
async function resolveEditPlaces(
  transaction: Database,
  { userId, edit, customPlaces }: EditInput,
): Promise<Place[]> {
  const placeIds = listEditPlaceIds(edit);
  if (placeIds.length === 0) return [];
  const pins = customPlaces.filter(({ id }) => placeIds.includes(id));
  const storedPins = await storePins(transaction, pins);
  return [...storedPins, ...(await listAccessiblePlaces(transaction, userId, placeIds))];
}

export async function buildNextVersion(
  transaction: Database,
  plan: Plan,
  input: EditInput,
): Promise<Plan> {
  const { userId, edit, createdAt } = input;
  const stopIds = listRestoredStopIds(edit);
  return createNextVersion(plan, {
    planId: plan.id,
    authorId: userId,
    createdAt,
    edit,
    places: await resolveEditPlaces(transaction, input),
    removedStops: await listRemovedStops(transaction, { planId: plan.id, userId, stopIds }),
  });
}

/** A removed stop keeps its `visited` rows for `restoreStops`, and `addStops` can reuse its id. */
export async function resetVisitedOfAddedStops(
  transaction: Database,
  edit: PlanEdit,
  previousPlan: Plan,
  plan: Plan,
): Promise<void> {
  const existingIds = new Set([...getStopIds(previousPlan.stops), ...listRestoredStopIds(edit)]);
  const addedStopIds = getStopIds(plan.stops).filter((id) => !existingIds.has(id));
  await deleteVisitedStops(transaction, addedStopIds);
}

function computeIndexesInDay(stops: Stop[]): Map<Stop, number> {
  const indexByStop = new Map<Stop, number>();
  let dayStartIndex = 0;
  for (const [index, stop] of stops.entries()) {
    if (stop.dayNumber !== stops[index - 1]?.dayNumber) dayStartIndex = index;
    indexByStop.set(stop, index - dayStartIndex);
  }
  return indexByStop;
}

/** Writes only the stops that differ from `previousPlan`, compared by object identity. */
export async function saveStopChanges(
  transaction: Database,
  userId: string,
  previousPlan: Plan,
  plan: Plan,
): Promise<void> {
  const previousIndexes = computeIndexesInDay(previousPlan.stops);
  const changedStops = [...computeIndexesInDay(plan.stops)]
    .filter(([stop, indexInDay]) => previousIndexes.get(stop) !== indexInDay)
    .map(([stop, indexInDay]) => ({ ...stop, indexInDay }));
  if ((await upsertStops(transaction, plan.id, changedStops)) < changedStops.length) {
    throw new ApiError('INVALID_REQUEST', 'stops: an id is already used in another plan');
  }

  const stopsById = indexStopsById(plan.stops);
  const removedStopIds = getStopIds(previousPlan.stops).filter((id) => !stopsById.has(id));
  await markStopsRemoved(transaction, removedStopIds, new Date(plan.updatedAt));

  const previousById = indexStopsById(previousPlan.stops);
  const toggledStops = changedStops.filter(
    ({ id, visited }) => visited !== (previousById.get(id)?.visited ?? false),
  );
  await updateVisitedStops(transaction, userId, toggledStops);
}
