import type { Itinerary, ReviseItineraryInput, RevisionOperation } from './itinerary.types.ts';
import { addDay, removeDay, setStartDate, swapDays } from './revision/calendarOperations.ts';
import { excludePlaces } from './revision/excludePlaces.ts';
import {
  decreaseInterest,
  excludeInterest,
  increaseInterest,
} from './revision/interestOperations.ts';
import { fillDay, lightenDay, setPace } from './revision/paceOperations.ts';
import { removePlace, schedulePlace, setVisitTime, swapPlace } from './revision/placeOperations.ts';
import {
  addNotices,
  createRevisionState,
  type RevisionResult,
  type RevisionState,
} from './revision/revisionState.ts';
import { setConditions } from './revision/setConditions.ts';

function runOperation(state: RevisionState, operation: RevisionOperation): RevisionResult {
  const dayNumber = 'dayNumber' in operation ? operation.dayNumber : null;
  if (dayNumber !== null && !state.days[dayNumber - 1]) return 'dayNotFound';

  switch (operation.type) {
    case 'lightenDay':
      return lightenDay(state, operation.dayNumber);
    case 'fillDay':
      return fillDay(state, operation.dayNumber);
    case 'setPace':
      return setPace(state, operation.pace);
    case 'increaseInterest':
      return increaseInterest(state, operation);
    case 'decreaseInterest':
      return decreaseInterest(state, operation);
    case 'excludeInterest':
      return excludeInterest(state, operation);
    case 'swapPlace':
      return swapPlace(state, operation);
    case 'addPlace':
    case 'movePlace':
      return schedulePlace(state, operation);
    case 'removePlace':
      return removePlace(state, operation.placeId);
    case 'excludePlaces':
      return excludePlaces(state, operation.placeIds);
    case 'setVisitTime':
      return setVisitTime(state, operation);
    case 'addDay':
      return addDay(state, operation.destinationId);
    case 'removeDay':
      return removeDay(state, operation.dayNumber);
    case 'swapDays':
      return swapDays(state, operation);
    case 'setStartDate':
      return setStartDate(state, operation.startDate);
    case 'setConditions':
      return setConditions(state, operation);
  }
}

function applyOperation(state: RevisionState, operation: RevisionOperation): RevisionState {
  const result = runOperation(state, operation);
  if (typeof result !== 'string') return result;
  return addNotices(state, [{ type: 'revisionNotApplied', operation, cause: result }]);
}

/** Applies `operations` in order. The notices of the result concern this revision only. */
export function reviseItinerary(input: ReviseItineraryInput): Itinerary {
  const initialState = createRevisionState(input);
  const { preferences, days, notices } = input.operations.reduce(applyOperation, initialState);
  return { preferences, days, notices };
}
