import { clamp } from 'es-toolkit';
import {
  isAttraction,
  isEligible,
  isInFocus,
  isRequired,
  sumVisitMinutes,
} from '../candidateRules.ts';
import type { DayContext } from '../day/dayContext.ts';
import type { Candidate } from '../itinerary.types.ts';
import { listUnused, planDays, type DayDraft } from './planDays.ts';
import { hasTooFewSights } from './resizeStays.ts';

/** A focus area gets one day for each such share of the pace's sightseeing time that it fills. */
const FOCUS_DAY_SHARE = 0.6;

/** Plans the days of one region: first in its focus areas, and then anywhere. */
export function planRegionDays(candidates: Candidate[], contexts: DayContext[]): DayDraft[] {
  const [firstContext] = contexts;
  if (!firstContext) return [];

  const { preferences, limits } = firstContext;
  const focusSights = candidates
    .filter((candidate) => isInFocus(candidate, preferences))
    .filter((sight) => isAttraction(sight, preferences) && isEligible(sight, preferences));
  if (focusSights.length === 0) return planDays(candidates, contexts);

  const fillableDayCount =
    sumVisitMinutes(focusSights) / (limits.maxSightMinutes * FOCUS_DAY_SHARE);
  const maxDayCount = clamp(Math.floor(fillableDayCount), 1, contexts.length);
  for (let dayCount = maxDayCount; dayCount > 0; dayCount--) {
    const laterContexts = contexts.slice(dayCount);
    const focusCandidates = candidates.filter(
      (candidate) =>
        focusSights.includes(candidate) ||
        !isAttraction(candidate, preferences) ||
        (laterContexts.length === 0 && isRequired(candidate, preferences)),
    );
    const drafts = planDays(focusCandidates, contexts.slice(0, dayCount));
    if (drafts.some(hasTooFewSights)) continue;
    return [...drafts, ...planDays(listUnused(candidates, drafts), laterContexts)];
  }
  return planDays(candidates, contexts);
}
