import { createEmptyPlan, summarizePlan, type PlanSummary } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { groupPlans } from './groupPlans';

const TODAY = '2027-05-10';

function createSummary(planId: string, startDate: string | null, endDate = startDate): PlanSummary {
  const plan = createEmptyPlan({ planId, authorId: 'owner', createdAt: '2027-01-01T00:00:00Z' });
  return summarizePlan({ ...plan, startDate, endDate });
}

const lastYear = createSummary('lastYear', '2026-05-01');
const yesterday = createSummary('yesterday', '2027-05-09');
const endingToday = createSummary('endingToday', '2027-05-08', TODAY);
const nextWeek = createSummary('nextWeek', '2027-05-17');
const nextYear = createSummary('nextYear', '2028-05-01');
const undated = createSummary('undated', null);

describe('groupPlans', () => {
  it.each([
    ['a trip in progress', [nextWeek, endingToday], endingToday],
    ['the next trip', [undated, nextYear, yesterday, nextWeek], nextWeek],
    ['an undated plan when no trip is upcoming', [yesterday, undated], undated],
    ['no past trip', [yesterday], null],
  ])('features %s', (_description, plans, expectedPlan) => {
    expect(groupPlans(plans, TODAY).featuredPlan).toBe(expectedPlan);
  });

  it('orders the other plans by section, nearest date first', () => {
    const { rows } = groupPlans(
      [lastYear, undated, nextYear, yesterday, nextWeek, endingToday],
      TODAY,
    );

    expect(rows).toEqual([
      { plan: nextWeek, section: 'upcoming' },
      { plan: nextYear, section: null },
      { plan: undated, section: 'undated' },
      { plan: yesterday, section: 'past' },
      { plan: lastYear, section: null },
    ]);
  });
});
