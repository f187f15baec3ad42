import type { TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { isAffirmedIn, isNegatedIn } from '../message/clauses.ts';
import { findNumber, findValue } from '../vocabulary/phrases.ts';
import {
  ADULT_COUNT_BY_PHRASE,
  ADULT_COUNT_PHRASES,
  CHILD_COUNT_PHRASES,
  CHILDREN_PHRASES,
  COMPANION_COUNT_PHRASES,
  INTEREST_PHRASES,
  LOW_BUDGET_PHRASES,
  NEED_PHRASES,
  PARTY_TOTAL_PHRASES,
  RAIN_PHRASES,
} from '../vocabulary/preferences.ts';

export function parseInterests(text: string): Pick<TripRequest, 'interests' | 'excludedInterests'> {
  const interests = INTEREST_PHRASES.filter(([, phrases]) => isAffirmedIn(text, phrases)).map(
    ([interest]) => interest,
  );
  const excludedInterests = INTEREST_PHRASES.filter(
    ([interest, phrases]) => isNegatedIn(text, phrases) && !interests.includes(interest),
  ).map(([interest]) => interest);
  return { interests, excludedInterests };
}

export function parseConditions(
  text: string,
): Pick<TripRequest, 'hasChildren' | 'isRainy' | 'isLowBudget'> {
  return {
    hasChildren: isAffirmedIn(text, CHILDREN_PHRASES),
    isRainy: isAffirmedIn(text, RAIN_PHRASES),
    isLowBudget: isAffirmedIn(text, LOW_BUDGET_PHRASES),
  };
}

export function parseNeeds(text: string): TripRequest['needs'] {
  return NEED_PHRASES.filter(([, phrases]) => isAffirmedIn(text, phrases)).map(([need]) => need);
}

/** Null when the number of adults is unknown, as in "with 2 kids". */
export function parsePartySize(text: string): number | null {
  const total = findNumber(text, PARTY_TOTAL_PHRASES);
  if (total) return total;

  const companionCount = findNumber(text, COMPANION_COUNT_PHRASES);
  const adultCount = companionCount
    ? companionCount + 1
    : (findNumber(text, ADULT_COUNT_PHRASES) ?? findValue(text, ADULT_COUNT_BY_PHRASE));
  return adultCount ? adultCount + (findNumber(text, CHILD_COUNT_PHRASES) ?? 0) : null;
}
