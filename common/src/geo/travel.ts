import { z } from 'zod';
import { computeDistanceM, type Coordinates } from './coordinates.ts';

export const travelModeSchema = z.enum(['walk', 'drive', 'transit']);
export type TravelMode = z.infer<typeof travelModeSchema>;

/** The ratio of street distance to straight-line distance. */
const DETOUR_FACTOR = 1.3;

/** Door-to-door averages, including waiting and parking. */
const SPEED_KM_PER_H: Record<TravelMode, number> = { walk: 4.8, transit: 16, drive: 35 };

export interface TravelLeg {
  travelMode: TravelMode;
  distanceM: number;
  durationS: number;
}

export function estimateTravelLeg(
  from: Coordinates,
  to: Coordinates,
  travelMode: TravelMode,
): TravelLeg {
  const distanceM = Math.round(computeDistanceM(from, to) * DETOUR_FACTOR);
  const speedMPerS = SPEED_KM_PER_H[travelMode] / 3.6;
  return { travelMode, distanceM, durationS: Math.round(distanceM / speedMPerS) };
}
