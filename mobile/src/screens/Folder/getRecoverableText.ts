import { listSingleEdits, type PlanMutation, type SingleEdit } from '@wayfinch/common';

function listEditTexts(edit: SingleEdit, { places }: PlanMutation) {
  const getPlaceName = (placeId?: string | null) => places.find(({ id }) => id === placeId)?.name;
  switch (edit.type) {
    case 'updatePlan':
      return [edit.changes.title, getPlaceName(edit.changes.accommodationId)];
    case 'updateStop':
      return [edit.changes.note];
    case 'addStops':
      return edit.stops.flatMap((stop) => [getPlaceName(stop.placeId), stop.note]);
    default:
      return [];
  }
}

/** Returns the titles, notes and place names of `mutation`, one a line. */
export function getRecoverableText(mutation: PlanMutation): string {
  return listSingleEdits(mutation.edit)
    .flatMap((edit) => listEditTexts(edit, mutation))
    .filter(Boolean)
    .join('\n');
}
