import {
  ApiError,
  assertEditApplies,
  canManagePlan,
  computePlanDelta,
  createEmptyPlan,
  planDeltaSchema,
  planSchema,
  toStopEditRequest,
  type CreatePlanRequest,
  type EditRequest,
  type Page,
  type Plan,
  type PlanDelta,
  type PlanSummary,
  type UpdateStopRequest,
} from '@wayfinch/common';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { createPage, getCreationCursor, type PageQuery } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deletePlanRow,
  findPlan,
  findPlanJson,
  insertPlanRow,
  listPlanSummaries,
  lockPlanRow,
  lockStopPlanRow,
  updatePlanRow,
} from '../../models/plan.model.ts';
import { getMemberFolder, hasMember, lockMemberFolder } from '../folders/folderAccess.ts';
import { pushAddedStops } from '../folders/push.service.ts';
import { broadcastPlanAdded, broadcastPlanChange, broadcastPlanRemoved } from './planBroadcast.ts';
import { buildNextVersion, resetVisitedOfAddedStops, saveStopChanges } from './planVersion.ts';
import { runIdempotently, type Requester } from './runIdempotently.ts';

function throwMissingPlan(planId: string): never {
  throw new ApiError('NOT_FOUND', `Plan ${planId} does not exist`);
}

export async function getPlan(
  { database }: Pick<Dependencies, 'database'>,
  userId: string,
  planId: string,
): Promise<Plan> {
  return (await findPlan(database, userId, planId)) ?? throwMissingPlan(planId);
}

/** Returns the plan as JSON text. */
export async function getPlanJson(
  { database }: Dependencies,
  userId: string,
  planId: string,
): Promise<string> {
  return (await findPlanJson(database, userId, planId)) ?? throwMissingPlan(planId);
}

export async function listPlans(
  { database }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<PlanSummary>> {
  const summaries = await listPlanSummaries(database, userId, query);
  return createPage(summaries, query.limit, getCreationCursor);
}

async function lockPlan(transaction: Database, userId: string, planId: string): Promise<Plan> {
  await lockPlanRow(transaction, planId);
  return getPlan({ database: transaction }, userId, planId);
}

async function lockStopPlan(transaction: Database, userId: string, stopId: string): Promise<Plan> {
  const planId = await lockStopPlanRow(transaction, userId, stopId);
  if (!planId) throw new ApiError('NOT_FOUND', `Stop ${stopId} does not exist`);
  return getPlan({ database: transaction }, userId, planId);
}

async function assertCanManage(database: Database, userId: string, plan: Plan): Promise<void> {
  const folder = plan.folderId ? await getMemberFolder(database, userId, plan.folderId) : null;
  if (canManagePlan(userId, plan, folder)) return;
  throw new ApiError('FORBIDDEN', `Only its owner or its folder's owner manages plan ${plan.id}`);
}

async function assertFolderAccepts(transaction: Database, userId: string, plan: Plan) {
  if (!plan.folderId) return;
  const folder = await lockMemberFolder(transaction, userId, plan.folderId);
  if (hasMember(folder, plan.ownerId)) return;
  throw new ApiError('FORBIDDEN', `The plan's owner is not a member of folder ${folder.id}`);
}

/** A repeated `planId` returns the existing plan, also without an idempotency key. */
export function createPlan(
  dependencies: Dependencies,
  requester: Requester,
  { planId, plan: newPlan, customPlaces }: CreatePlanRequest,
  credit: Plan['credit'] = null,
): Promise<Plan> {
  const { userId } = requester;
  const createdAt = dependencies.clock.now().toISOString();
  return runIdempotently(dependencies, requester, planSchema, async (transaction) => {
    const emptyPlan = { ...createEmptyPlan({ planId, authorId: userId, createdAt }), credit };
    const plan = await buildNextVersion(transaction, emptyPlan, {
      userId,
      edit: { type: 'createPlan', plan: newPlan },
      customPlaces,
      createdAt,
    });
    await assertFolderAccepts(transaction, userId, plan);
    if (!(await insertPlanRow(transaction, plan))) {
      return { response: await getPlan({ database: transaction }, userId, planId) };
    }
    await saveStopChanges(transaction, userId, emptyPlan, plan);

    function announcePlan(): void {
      broadcastPlanAdded(dependencies, plan);
      pushAddedStops(dependencies, userId, plan, plan.stops);
    }
    return { response: plan, onCommit: announcePlan };
  });
}

function commitEdit(
  dependencies: Dependencies,
  requester: Requester,
  request: EditRequest,
  lockEditedPlan: (transaction: Database) => Promise<Plan>,
): Promise<PlanDelta> {
  const { userId } = requester;
  return runIdempotently(dependencies, requester, planDeltaSchema, async (transaction) => {
    const previousPlan = await lockEditedPlan(transaction);
    assertEditApplies(previousPlan, request);
    const input = { ...request, userId, createdAt: dependencies.clock.now().toISOString() };
    const plan = await buildNextVersion(transaction, previousPlan, input);
    if (plan.folderId !== previousPlan.folderId) {
      await assertCanManage(transaction, userId, previousPlan);
      await assertFolderAccepts(transaction, userId, plan);
    }
    await updatePlanRow(transaction, plan);
    await resetVisitedOfAddedStops(transaction, request.edit, previousPlan, plan);
    await saveStopChanges(transaction, userId, previousPlan, plan);

    const delta = computePlanDelta(previousPlan, plan);
    const change = { authorId: userId, edit: request.edit, previousPlan, plan, delta };
    return { response: delta, onCommit: () => broadcastPlanChange(dependencies, change) };
  });
}

export function editPlan(
  dependencies: Dependencies,
  requester: Requester,
  planId: string,
  request: EditRequest,
): Promise<PlanDelta> {
  return commitEdit(dependencies, requester, request, (transaction) =>
    lockPlan(transaction, requester.userId, planId),
  );
}

export function editStop(
  dependencies: Dependencies,
  requester: Requester,
  stopId: string,
  request: UpdateStopRequest,
): Promise<PlanDelta> {
  return commitEdit(dependencies, requester, toStopEditRequest(stopId, request), (transaction) =>
    lockStopPlan(transaction, requester.userId, stopId),
  );
}

export async function deletePlan(
  dependencies: Dependencies,
  requester: Requester,
  planId: string,
): Promise<void> {
  await runIdempotently(dependencies, requester, z.null(), async (transaction) => {
    const plan = await lockPlan(transaction, requester.userId, planId);
    await assertCanManage(transaction, requester.userId, plan);
    await deletePlanRow(transaction, planId);
    return { response: null, onCommit: () => broadcastPlanRemoved(dependencies, plan) };
  });
}
