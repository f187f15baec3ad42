import { mealTypeSchema } from '@wayfinch/common';
import { listSights } from '../day/visits.ts';
import type { ItineraryDay, ItineraryNotice } from '../itinerary.types.ts';
import { editDays } from './editDays.ts';
import { addNotices, markExcluded, type RevisionState } from './revisionState.ts';
import { replaceVisits } from './routeEdits.ts';

/** Reports the sights and meals of `day` for which `refilledDay` found no replacement. */
function listGapNotices(day: ItineraryDay, refilledDay: ItineraryDay): ItineraryNotice[] {
  const { dayNumber } = day;
  if (listSights(refilledDay.stops).length === 0) return [{ type: 'dayNotRefilled', dayNumber }];

  const hasMeal = ({ stops }: ItineraryDay, mealType: string) =>
    stops.some((stop) => stop.mealType === mealType);
  return mealTypeSchema.options
    .filter((mealType) => hasMeal(day, mealType) && !hasMeal(refilledDay, mealType))
    .map((mealType) => ({ type: 'mealNotScheduled', dayNumber, mealType }));
}

export function excludePlaces(state: RevisionState, placeIds: string[]): RevisionState {
  const affectedDays = state.days.filter(({ stops }) =>
    stops.some(({ placeId }) => placeIds.includes(placeId)),
  );
  let revisedState = placeIds.reduce(markExcluded, state);
  for (const day of affectedDays) {
    revisedState = editDays(revisedState, day.dayNumber, (route, context, unused) => {
      const removedVisits = route.filter(({ candidate }) => placeIds.includes(candidate.id));
      return replaceVisits(route, removedVisits, unused, context);
    });
    const refilledDay = revisedState.days[day.dayNumber - 1] ?? day;
    revisedState = addNotices(revisedState, listGapNotices(day, refilledDay));
  }
  return revisedState;
}
