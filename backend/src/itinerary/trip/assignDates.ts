import { groupBy, memoize, orderBy, sumBy, zip } from 'es-toolkit';
import type { DayContext } from '../day/dayContext.ts';
import { isVisitable } from '../day/insertVisit.ts';
import type { Candidate } from '../itinerary.types.ts';

/** Smaller differences are floating-point error. */
const MIN_IMPROVEMENT = 1e-6;
/** Between equal assignments, favors the one nearest to the original order. */
const DISPLACEMENT_LOSS = 0.01;

function getClosureLoss(candidates: Candidate[], context: DayContext): number {
  return sumBy(candidates, (candidate) =>
    isVisitable(candidate, context) ? 0 : context.getScore(candidate),
  );
}

/** Groups the days that differ only in date: the day at the origin first, then the longest. */
export function groupEquivalentDays(contexts: DayContext[]): DayContext[][] {
  const orderedContexts = orderBy(
    contexts,
    [({ origin }) => origin !== null, ({ startMinute, endMinute }) => endMinute - startMinute],
    ['desc', 'desc'],
  );
  return Object.values(
    groupBy(orderedContexts, ({ outline, startMinute, endMinute, origin }) =>
      JSON.stringify([outline, startMinute, endMinute, origin]),
    ),
  );
}

/**
 * Pairs `items` with `contexts` in order, then exchanges the days of two items for as long as
 * that loses fewer places to closing days.
 */
export function assignDates<Item>(
  items: Item[],
  contexts: DayContext[],
  listCandidates: (item: Item) => Candidate[],
): { item: Item; context: DayContext }[] {
  const assignments = zip(items, contexts).map(([item, context]) => ({
    item,
    context,
    getLoss: memoize(
      (day: DayContext) =>
        getClosureLoss(listCandidates(item), day) +
        (day.dayNumber - context.dayNumber) ** 2 * DISPLACEMENT_LOSS,
    ),
  }));

  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (const first of assignments.filter(({ getLoss, context }) => getLoss(context) > 0)) {
      for (const second of assignments) {
        const currentLoss = first.getLoss(first.context) + second.getLoss(second.context);
        const exchangedLoss = first.getLoss(second.context) + second.getLoss(first.context);
        if (currentLoss - exchangedLoss < MIN_IMPROVEMENT) continue;
        [first.context, second.context] = [second.context, first.context];
        hasImproved = true;
      }
    }
  }
  return assignments;
}
