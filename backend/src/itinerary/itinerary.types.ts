import type {
  CalendarDate,
  Coordinates,
  Interest,
  LocalTime,
  MealType,
  Pace,
  Place,
  TimeOfDay,
  TravelMode,
} from '@wayfinch/common';

/** A place that an itinerary may use. A row of the places table satisfies it. */
export interface Candidate extends Pick<
  Place,
  | 'id'
  | 'lat'
  | 'lng'
  | 'category'
  | 'type'
  | 'district'
  | 'rating'
  | 'durationMinutes'
  | 'openingIntervals'
> {
  interests: Interest[];
  priceLevel: number | null;
  isIndoor: boolean | null;
  isChildFriendly: boolean | null;
  isTopSight: boolean;
  mealTypes: MealType[];
  bestTimeOfDay: TimeOfDay | null;
}

export interface ItineraryDestination extends Coordinates {
  id: string;
  timeZone: string;
  longLegTravelMode: 'transit' | 'drive';
  candidates: Candidate[];
}

export interface TripConditions {
  /** The arrival in the first destination. The first day starts after a transfer allowance. */
  arrivalTime: LocalTime | null;
  /** The departure from the last destination. The last day ends a transfer allowance earlier. */
  departureTime: LocalTime | null;
  /** The earliest start of every day: "an afternoon", "three hours from now", "late mornings". */
  dayStartTime: LocalTime | null;
  /** The latest end of every day. */
  dayEndTime: LocalTime | null;
  hasChildren: boolean;
  isRainy: boolean;
  isLowBudget: boolean;
}

/** A district or a borough that the traveler wants to stay within. */
export interface FocusArea {
  name: string;
  destinationId: string;
  placeIds: string[];
}

export interface ItineraryPreferences extends TripConditions {
  startDate: CalendarDate | null;
  pace: Pace;
  interests: Interest[];
  excludedInterests: Interest[];
  /** The model's ranking, best first. Unlisted candidates remain usable. */
  rankedPlaceIds: string[];
  requiredPlaceIds: string[];
  excludedPlaceIds: string[];
  /** The first days in a destination use only its focus areas, for as long as those fill them. */
  focusAreas: FocusArea[];
  /** The traveler's position: the first day stays near it. */
  origin: Coordinates | null;
  /** The start times that the traveler fixed, by place id. */
  fixedStartTimes: Record<string, LocalTime>;
}

/** Consecutive days based in one destination. */
export interface Stay {
  destinationId: string;
  dayCount: number;
  /** True when the traveler set only the length of the trip, so that stays may trade days. */
  isFlexible?: boolean;
}

/** The scheduling fields of a plan's stop. A null `legTravelMode` means walking. */
export interface ItineraryStop {
  placeId: string;
  durationMinutes: number;
  mealType: MealType | null;
  legTravelMode: TravelMode | null;
  fixedStartTime: LocalTime | null;
}

export interface ItineraryDay {
  dayNumber: number;
  date: CalendarDate | null;
  /** The destination of the day's stops; on a day trip it differs from that of the stay. */
  destinationId: string;
  isDayTrip: boolean;
  pace: Pace;
  /** The conditions of this day that differ from those of the trip. */
  conditions: Partial<TripConditions>;
  startTime: LocalTime;
  /** For the title: none, one, or two in visiting order ("Chiado to Alfama"). */
  districts: string[];
  stops: ItineraryStop[];
}

export type UnscheduledCause = 'closed' | 'noTime' | 'tooFar';

export type ItineraryNotice =
  | { type: 'fewerDays'; destinationId: string; requestedDayCount: number; dayCount: number }
  /** A required, added or moved place that is not where it was asked for. */
  | { type: 'placeNotScheduled'; placeId: string; cause: UnscheduledCause }
  /** The place is closed at `startTime`, or that lies outside the hours of the day. */
  | { type: 'visitTimeNotSet'; placeId: string; startTime: LocalTime }
  /** A top sight that is closed on every day of the stay. */
  | { type: 'topSightClosed'; placeId: string }
  | { type: 'dayTrip'; dayNumber: number; destinationId: string }
  /** The day has no stops: nothing is open within its hours, as after a late arrival. */
  | { type: 'emptyDay'; dayNumber: number }
  /** The day has sights outside the focus areas `names`, whose own places ran out. */
  | { type: 'outsideFocus'; dayNumber: number; names: string[] }
  /** A revision removed every sight of the day, and no unused one fits. */
  | { type: 'dayNotRefilled'; dayNumber: number }
  /** No eatery is near the route or unused, so the day leaves time for the meal. */
  | { type: 'mealNotScheduled'; dayNumber: number; mealType: MealType }
  | { type: 'revisionNotApplied'; operation: RevisionOperation; cause: RevisionFailureCause };

export type RevisionFailureCause =
  | 'dayNotFound'
  | 'placeNotFound'
  | 'alreadyScheduled'
  | 'noMatchingPlace'
  | 'noPlacesLeft'
  | 'dayLimit'
  | 'nothingToChange';

/** Plain JSON: store it with the reply and pass it back to `reviseItinerary`. */
export interface Itinerary {
  preferences: ItineraryPreferences;
  days: ItineraryDay[];
  notices: ItineraryNotice[];
}

export interface BuildItineraryInput {
  stays: Stay[];
  /** The destinations of `stays`, and any others that may serve as day trips. */
  destinations: ItineraryDestination[];
  preferences: Partial<ItineraryPreferences>;
  /** Returned unchanged at their `dayNumber`. No other day uses their places. */
  lockedDays?: ItineraryDay[];
}

export type PlaceKind = Interest | 'outdoors' | 'indoors' | 'childFriendly' | 'lowCost';

/** A null `dayNumber` means the whole trip, or for `addPlace` the day that suits it best. */
export type RevisionOperation =
  | { type: 'lightenDay'; dayNumber: number }
  | { type: 'fillDay'; dayNumber: number }
  | { type: 'increaseInterest'; interest: Interest; dayNumber: number | null }
  | { type: 'decreaseInterest'; interest: Interest; dayNumber: number | null }
  | { type: 'excludeInterest'; interest: Interest; dayNumber: number | null }
  | { type: 'swapPlace'; placeId: string; kind: PlaceKind | null }
  | { type: 'addPlace'; placeId: string; dayNumber: number | null }
  | { type: 'removePlace'; placeId: string }
  /** Replaces those of the places that are scheduled, and keeps the others from being added. */
  | { type: 'excludePlaces'; placeIds: string[] }
  | { type: 'setVisitTime'; placeId: string; dayNumber: number | null; startTime: LocalTime }
  | { type: 'movePlace'; placeId: string; dayNumber: number }
  /** A null `destinationId` extends the last stay. */
  | { type: 'addDay'; destinationId: string | null }
  | { type: 'removeDay'; dayNumber: number }
  | { type: 'swapDays'; dayNumber: number; otherDayNumber: number }
  | { type: 'setPace'; pace: Pace }
  | { type: 'setStartDate'; startDate: CalendarDate | null }
  | { type: 'setConditions'; conditions: Partial<TripConditions>; dayNumber: number | null };

export interface ReviseItineraryInput {
  itinerary: Itinerary;
  operations: RevisionOperation[];
  /** Must hold every place of `itinerary` and of `operations` as a candidate. */
  destinations: ItineraryDestination[];
}
