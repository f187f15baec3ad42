import type { PlanEdit, SingleEdit } from './planEdit.schema.ts';

/** Returns the single edits that `edit` consists of, in the order in which they are applied. */
export function listSingleEdits(edit: PlanEdit): SingleEdit[] {
  switch (edit.type) {
    case 'createPlan': {
      const { stops = [], ...changes } = edit.plan;
      const datedStops = stops.map(({ dayNumber = 1, ...stop }) => ({ ...stop, dayNumber }));
      return [
        { type: 'updatePlan', changes },
        { type: 'addStops', stops: datedStops },
      ];
    }
    case 'deletePlan':
      return [];
    case 'batch':
      return edit.edits;
    default:
      return [edit];
  }
}

export function listEditPlaceIds(edit: PlanEdit): string[] {
  const placeIds = listSingleEdits(edit).flatMap((singleEdit) => {
    if (singleEdit.type === 'addStops') return singleEdit.stops.map((stop) => stop.placeId);
    return singleEdit.type === 'updatePlan' ? (singleEdit.changes.accommodationId ?? []) : [];
  });
  return [...new Set(placeIds)];
}

export function listRestoredStopIds(edit: PlanEdit): string[] {
  return listSingleEdits(edit).flatMap((singleEdit) =>
    singleEdit.type === 'restoreStops' ? singleEdit.stops.map((stop) => stop.id) : [],
  );
}

export function countInsertedStops(edit: PlanEdit): number {
  return listSingleEdits(edit)
    .filter((singleEdit) => singleEdit.type === 'addStops' || singleEdit.type === 'restoreStops')
    .reduce((stopCount, { stops }) => stopCount + stops.length, 0);
}
