import {
  indexStopsById,
  summarizePlan,
  toSharedDelta,
  type ContentEdit,
  type Plan,
  type PlanDelta,
  type PlanDeltaEvent,
} from '@wayfinch/common';
import type { Dependencies } from '../../dependencies.ts';
import { getFolderRoom } from '../../realtime/folderRooms.ts';
import { getUserRoom } from '../../realtime/socketServer.ts';
import { pushAddedStops } from '../folders/push.service.ts';

interface PlanChange {
  authorId: string;
  edit: ContentEdit;
  previousPlan: Plan;
  plan: Plan;
  delta: PlanDelta;
}

function listPlanRooms({ ownerId, folderId }: Plan): string[] {
  return folderId ? [getUserRoom(ownerId), getFolderRoom(folderId)] : [getUserRoom(ownerId)];
}

function selectEventName(delta: PlanDelta, addedStopCount: number): PlanDeltaEvent {
  if (addedStopCount > 0) return 'stop:added';
  if (delta.removedStopIds.length > 0) return 'stop:removed';
  if (delta.stops.length > 0) return 'stop:updated';
  return delta.orderedStopIds ? 'stop:reordered' : 'plan:updated';
}

export function broadcastPlanAdded({ socketServer }: Dependencies, plan: Plan): void {
  socketServer.to(listPlanRooms(plan)).emit('plan:added', summarizePlan(plan));
}

export function broadcastPlanRemoved({ socketServer }: Dependencies, plan: Plan): void {
  socketServer.to(listPlanRooms(plan)).emit('plan:removed', { planId: plan.id });
}

export function broadcastPlanChange(
  dependencies: Dependencies,
  { authorId, edit, previousPlan, plan, delta }: PlanChange,
): void {
  const { socketServer } = dependencies;
  const previousStopsById = indexStopsById(previousPlan.stops);
  const addedStops = plan.stops.filter(({ id }) => !previousStopsById.has(id));
  const eventName = selectEventName(delta, addedStops.length);
  const authorRoom = getUserRoom(authorId);

  if (plan.folderId) {
    const otherUsers = socketServer.to(listPlanRooms(plan)).except(authorRoom);
    otherUsers.emit(eventName, toSharedDelta(delta, edit));
  }
  socketServer.to(authorRoom).emit(eventName, delta);

  if (plan.folderId !== previousPlan.folderId) {
    if (previousPlan.folderId) broadcastPlanRemoved(dependencies, previousPlan);
    broadcastPlanAdded(dependencies, plan);
  }
  pushAddedStops(dependencies, authorId, plan, addedStops);
}
