import { omitBy } from 'es-toolkit';
import { EXPENSIVE_PRICE_LEVEL, isEligible, isRequired, matchesKind } from '../candidateRules.ts';
import { addSights } from '../day/addSights.ts';
import type { Candidate, TripConditions } from '../itinerary.types.ts';
import { editDays } from './editDays.ts';
import {
  listContexts,
  updateDays,
  updatePreferences,
  type RevisionState,
} from './revisionState.ts';
import { addMissingMeals, replaceVisits } from './routeEdits.ts';

interface ConditionsChange {
  conditions: Partial<TripConditions>;
  dayNumber: number | null;
}

function isUnsuitable(candidate: Candidate, conditions: Partial<TripConditions>): boolean {
  if (conditions.isRainy && matchesKind(candidate, 'outdoors')) return true;
  const isExpensive = candidate.priceLevel === EXPENSIVE_PRICE_LEVEL;
  return conditions.isLowBudget === true && isExpensive && !candidate.isTopSight;
}

/** A condition of the whole trip replaces the same condition on any single day. */
function storeConditions(state: RevisionState, { conditions, dayNumber }: ConditionsChange) {
  if (dayNumber !== null) {
    return updateDays(state, dayNumber, (day) => ({
      conditions: { ...day.conditions, ...conditions },
    }));
  }
  return updateDays(updatePreferences(state, conditions), null, (day) => ({
    conditions: omitBy(day.conditions, (_value, name) => name in conditions),
  }));
}

/** Replaces the stops that the new conditions rule out, and refills a day that gained hours. */
export function setConditions(state: RevisionState, change: ConditionsChange): RevisionState {
  const updatedState = storeConditions(state, change);
  const previousContexts = listContexts(state);

  return editDays(updatedState, change.dayNumber, (route, context, unused) => {
    const removedVisits = route.filter(
      ({ candidate }) =>
        !isEligible(candidate, context.preferences) ||
        (isUnsuitable(candidate, change.conditions) && !isRequired(candidate, context.preferences)),
    );
    const replacements = unused.filter((candidate) => !isUnsuitable(candidate, change.conditions));
    const suitableRoute = replaceVisits(route, removedVisits, replacements, context);
    const previous = previousContexts[context.dayNumber - 1] ?? context;
    const { startMinute, endMinute } = context;
    if (startMinute === previous.startMinute && endMinute === previous.endMinute)
      return suitableRoute;

    const isExtended = startMinute < previous.startMinute || endMinute > previous.endMinute;
    const filledRoute = isExtended
      ? addSights(suitableRoute, replacements, context)
      : suitableRoute;
    // A copy, so that the day gets new times even when it keeps its stops.
    return [...addMissingMeals(filledRoute, unused, context)];
  });
}
