import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** About 0.1 mm. Far smaller values underflow in the geometry functions of PostgreSQL. */
const MIN_NONZERO_DEGREES = 1e-9;

const degreesSchema = z
  .number()
  .overwrite((degrees) => (Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees));

export const coordinatesSchema = z.object({
  lat: degreesSchema.min(-90).max(90),
  lng: degreesSchema.min(-180).max(180),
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
