import { calendarDateSchema, interestSchema, localTimeSchema, paceSchema } from '@wayfinch/common';
import { z } from 'zod';

export const tripRequestSchema = z.object({
  startDate: calendarDateSchema.nullable(),
  arrivalTime: localTimeSchema.nullable(),
  interests: z.array(interestSchema),
  pace: paceSchema.nullable(),
});
export type TripRequest = z.infer<typeof tripRequestSchema>;

export const parsedRequestSchema = z.object({ kind: z.literal('refusal') });
export type ParsedRequest = z.infer<typeof parsedRequestSchema>;
