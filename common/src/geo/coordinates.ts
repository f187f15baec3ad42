import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Returns the haversine distance. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + cosineProduct * lngTerm)));
}
