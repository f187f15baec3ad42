import { z } from 'zod';
import { idSchema } from '../api/id.schema.ts';
import { MAX_PLAN_STOP_COUNT } from '../limits.ts';
import { createPrivatePlace } from '../places/createPrivatePlace.ts';
import { placeSchema, type Place } from '../places/place.schema.ts';
import {
  afterStopIdSchema,
  contentEditSchema,
  newPlanSchema,
  newStopsSchema,
  planChangesSchema,
  type ContentEdit,
  type SingleEdit,
} from './planEdit.schema.ts';
import { dayNumberSchema, stopChangesSchema, stopFieldsSchema } from './stop.schema.ts';

export const MAX_CUSTOM_PLACE_NAME_LENGTH = 120;

export const customPlaceNameSchema = z.string().trim().min(1).max(MAX_CUSTOM_PLACE_NAME_LENGTH);

/** A user's own pin. The API creates it with the first edit that names its id. */
export const customPlaceSchema = placeSchema
  .pick({ lat: true, lng: true, category: true, type: true })
  .extend({
    // Catalog and approximate places have predictable version 5 ids, which a pin must not occupy.
    id: z.uuidv4().toLowerCase(),
    name: customPlaceNameSchema,
    durationMinutes: stopFieldsSchema.shape.durationMinutes,
  });
export type CustomPlace = z.infer<typeof customPlaceSchema>;

export function toCustomPlace(customPlace: CustomPlace): Place {
  return createPrivatePlace({ ...customPlace, origin: 'custom' });
}

/** At most one for each stop and one for the accommodation. */
const customPlacesSchema = z
  .array(customPlaceSchema)
  .max(MAX_PLAN_STOP_COUNT + 1)
  .default([]);

/** What the body of every route that edits an existing plan is parsed to. */
export interface EditRequest {
  version: number;
  edit: ContentEdit;
  customPlaces: CustomPlace[];
  /** The stop that the path names, which must exist. */
  stopId?: string;
}

const editRequestFields = { version: z.int().min(0), customPlaces: customPlacesSchema };

export const createPlanRequestSchema = newPlanSchema
  .safeExtend({ id: idSchema, customPlaces: customPlacesSchema })
  .transform(({ id, customPlaces, ...plan }) => ({ planId: id, plan, customPlaces }));
export type CreatePlanRequest = z.output<typeof createPlanRequestSchema>;

export const editRequestSchema = z.object({ ...editRequestFields, edit: contentEditSchema });

export const updatePlanRequestSchema = planChangesSchema
  .safeExtend(editRequestFields)
  .transform(({ version, customPlaces, ...changes }): EditRequest => {
    return { version, customPlaces, edit: { type: 'updatePlan', changes } };
  });

export const addStopsRequestSchema = z
  .object({ ...editRequestFields, planId: idSchema, stops: newStopsSchema })
  .transform(({ stops, ...fields }): EditRequest & { planId: string } => {
    return { ...fields, edit: { type: 'addStops', stops } };
  });

export const updateStopRequestSchema = stopChangesSchema
  .extend({
    version: editRequestFields.version,
    dayNumber: dayNumberSchema.nullish(),
    afterStopId: afterStopIdSchema,
  })
  .refine(({ dayNumber, afterStopId }) => dayNumber !== undefined || afterStopId === undefined, {
    path: ['afterStopId'],
    error: 'requires dayNumber',
  });
export type UpdateStopRequest = z.infer<typeof updateStopRequestSchema>;

export function toStopEditRequest(
  stopId: string,
  { version, dayNumber, afterStopId, ...changes }: UpdateStopRequest,
): EditRequest {
  const edits: SingleEdit[] = [{ type: 'updateStop', stopId, changes }];
  if (dayNumber !== undefined) edits.push({ type: 'moveStop', stopId, dayNumber, afterStopId });
  return { version, stopId, customPlaces: [], edit: { type: 'batch', edits } };
}
