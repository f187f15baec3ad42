import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { coordinatesSchema } from '../geo/coordinates.ts';
import { userSchema } from '../users/user.schema.ts';

const MAX_VISIT_SAMPLE_COUNT = 600;

export const locationSampleSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0),
  isMocked: z.boolean(),
  recordedAt: z.iso.datetime({ offset: true }),
});
export type LocationSample = z.infer<typeof locationSampleSchema>;

export const visitRequestSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  samples: z.array(locationSampleSchema).max(MAX_VISIT_SAMPLE_COUNT),
  /** The setting at the time of `samples`, which can change while a visit is queued offline. */
  alertRadiusM: userSchema.shape.alertRadiusM.optional(),
});
export type VisitRequest = z.infer<typeof visitRequestSchema>;
