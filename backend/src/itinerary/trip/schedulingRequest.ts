import type { BuildItineraryInput, ItineraryPreferences } from '../itinerary.types.ts';
import type { RegionLookup } from '../region.ts';

/** A `BuildItineraryInput` with its defaults applied. */
export interface SchedulingRequest extends Required<BuildItineraryInput> {
  preferences: ItineraryPreferences;
  getRegion: RegionLookup;
}
