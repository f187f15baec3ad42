import { omit, union, without } from 'es-toolkit';
import { createDayContexts, type DayContext } from '../day/dayContext.ts';
import type {
  Itinerary,
  ItineraryDay,
  ItineraryDestination,
  ItineraryNotice,
  ItineraryPreferences,
  ReviseItineraryInput,
  RevisionFailureCause,
} from '../itinerary.types.ts';
import { createRegionLookup, type RegionLookup } from '../region.ts';

export interface RevisionState extends Itinerary {
  destinations: ItineraryDestination[];
  getRegion: RegionLookup;
}

/** A cause means that the operation changed nothing. */
export type RevisionResult = RevisionState | RevisionFailureCause;

export function createRevisionState({
  itinerary,
  destinations,
}: Omit<ReviseItineraryInput, 'operations'>): RevisionState {
  return { ...itinerary, notices: [], destinations, getRegion: createRegionLookup(destinations) };
}

export function listContexts({ days, preferences, getRegion }: RevisionState): DayContext[] {
  return createDayContexts(days, preferences, getRegion);
}

export function findDayOfPlace({ days }: RevisionState, placeId: string): ItineraryDay | undefined {
  return days.find(({ stops }) => stops.some((stop) => stop.placeId === placeId));
}

export function hasSameDays(first: RevisionState, second: RevisionState): boolean {
  return first.days.every((day, dayIndex) => day === second.days[dayIndex]);
}

export function addNotices(state: RevisionState, notices: ItineraryNotice[]): RevisionState {
  return { ...state, notices: [...state.notices, ...notices] };
}

/** A null `dayNumber` updates every day. */
export function updateDays(
  state: RevisionState,
  dayNumber: number | null,
  getChanges: (day: ItineraryDay) => Partial<ItineraryDay>,
): RevisionState {
  const days = state.days.map((day) =>
    dayNumber === null || day.dayNumber === dayNumber ? { ...day, ...getChanges(day) } : day,
  );
  return { ...state, days };
}

export function updatePreferences(
  state: RevisionState,
  changes: Partial<ItineraryPreferences>,
): RevisionState {
  return { ...state, preferences: { ...state.preferences, ...changes } };
}

/** Keeps later revisions from adding the place again. */
export function markExcluded(state: RevisionState, placeId: string): RevisionState {
  return updatePreferences(state, {
    excludedPlaceIds: union(state.preferences.excludedPlaceIds, [placeId]),
    requiredPlaceIds: without(state.preferences.requiredPlaceIds, placeId),
    fixedStartTimes: omit(state.preferences.fixedStartTimes, [placeId]),
  });
}

/** Keeps later revisions from dropping the place. */
export function markRequired(state: RevisionState, placeId: string): RevisionState {
  return updatePreferences(state, {
    excludedPlaceIds: without(state.preferences.excludedPlaceIds, placeId),
    requiredPlaceIds: union(state.preferences.requiredPlaceIds, [placeId]),
  });
}
