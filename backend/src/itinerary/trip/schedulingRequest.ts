import type { BuildItineraryInput, ItineraryPreferences } from '../itinerary.types.ts';
import type { RegionLookup } from '../region.ts';
import type { DraftStay } from './resizeStays.ts';

/** A `BuildItineraryInput` with its defaults applied. */
export interface SchedulingRequest extends Required<BuildItineraryInput> {
  stays: DraftStay[];
  preferences: ItineraryPreferences;
  getRegion: RegionLookup;
}
