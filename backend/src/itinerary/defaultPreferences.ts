import type { ItineraryPreferences } from './itinerary.types.ts';

export const DEFAULT_PREFERENCES: ItineraryPreferences = {
  startDate: null,
  pace: 'normal',
  interests: [],
  excludedInterests: [],
  rankedPlaceIds: [],
  requiredPlaceIds: [],
  excludedPlaceIds: [],
  focusAreas: [],
  origin: null,
  fixedStartTimes: {},
  arrivalTime: null,
  departureTime: null,
  dayStartTime: null,
  dayEndTime: null,
  hasChildren: false,
  isRainy: false,
  isLowBudget: false,
};
