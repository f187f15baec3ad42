import { z } from 'zod';
import { errorCodeSchema } from '../api/errors.ts';
import { idSchema } from '../api/id.schema.ts';
import type { PlanSummary } from './plan.schema.ts';
import type { PlanDelta } from './planDelta.ts';

/** Each version of a plan is announced by exactly one of these. */
export const planDeltaEventSchema = z.enum([
  'stop:added',
  'stop:updated',
  'stop:removed',
  'stop:reordered',
  'plan:updated',
]);
export type PlanDeltaEvent = z.infer<typeof planDeltaEventSchema>;

export const folderReferenceSchema = z.object({ folderId: idSchema });
type FolderReference = z.infer<typeof folderReferenceSchema>;

export const joinResultSchema = z.object({ errorCode: errorCodeSchema.nullable() });

export const viewedPlanSchema = folderReferenceSchema.extend({ planId: idSchema }).nullable();
export type ViewedPlan = z.infer<typeof viewedPlanSchema>;

/** One connected device of a member. `planId` is the plan of the folder that it shows. */
export interface PresenceEntry {
  userId: string;
  planId: string | null;
}

export interface PlanServerEvents extends Record<PlanDeltaEvent, (delta: PlanDelta) => void> {
  /** The plan was created, or moved into the folder. */
  'plan:added': (summary: PlanSummary) => void;
  /** The plan was deleted, or moved out of the folder. */
  'plan:removed': (event: { planId: string }) => void;
  /** The name, the members or the invite code changed. */
  'folder:updated': (event: FolderReference) => void;
  /** The folder was deleted, or the recipient is no longer a member. */
  'folder:removed': (event: FolderReference) => void;
  presence: (event: FolderReference & { entries: PresenceEntry[] }) => void;
}

export interface PlanClientEvents {
  /** Joins the room `folder:{folderId}`. */
  'folder:join': (
    request: FolderReference,
    acknowledge: (result: z.infer<typeof joinResultSchema>) => void,
  ) => void;
  'plan:view': (viewedPlan: ViewedPlan) => void;
}
