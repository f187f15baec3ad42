import {
  indexStopsById,
  listSingleEdits,
  pickChangedFields,
  type Plan,
  type PlanMutation,
  type Stop,
} from '@wayfinch/common';

interface FieldWrite {
  stopId: string;
  fieldName: string;
  value: unknown;
}

function listFieldWrites(mutations: PlanMutation[]): FieldWrite[] {
  return mutations
    .flatMap((mutation) => listSingleEdits(mutation.edit))
    .filter((edit) => edit.type === 'updateStop' || edit.type === 'moveStop')
    .flatMap((edit) => {
      const { stopId } = edit;
      const changes = edit.type === 'moveStop' ? { dayNumber: edit.dayNumber } : edit.changes;
      return Object.entries(changes).map(([fieldName, value]) => ({ stopId, fieldName, value }));
    });
}

/**
 * Returns a stop with a field that changed on the server from `previousPlan` to `plan`, and that
 * `pendingMutations` will overwrite. A value that one of them wrote itself is no conflict.
 */
export function findConflictingStop(
  previousPlan: Plan,
  plan: Plan,
  pendingMutations: PlanMutation[],
): Stop | undefined {
  const writes = listFieldWrites(pendingMutations);
  const previousStopsById = indexStopsById(previousPlan.stops);

  return plan.stops.find((stop) => {
    const previousStop = previousStopsById.get(stop.id);
    const stopWrites = writes.filter((write) => write.stopId === stop.id);
    if (!previousStop || stopWrites.length === 0) return false;

    return Object.entries(pickChangedFields(previousStop, stop)).some(([fieldName, value]) => {
      const fieldWrites = stopWrites.filter((write) => write.fieldName === fieldName);
      return fieldWrites.length > 0 && fieldWrites.every((write) => write.value !== value);
    });
  });
}
