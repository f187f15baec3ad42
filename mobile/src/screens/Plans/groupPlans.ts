import type { CalendarDate, PlanSummary } from '@wayfinch/common';

type PlanSection = 'upcoming' | 'undated' | 'past';

export interface PlanListRow {
  plan: PlanSummary;
  /** Set on the first row of a section. */
  section: PlanSection | null;
}

function compareStartDates(first: PlanSummary, second: PlanSummary): number {
  return (first.startDate ?? '').localeCompare(second.startDate ?? '');
}

function getPlanSection({ endDate }: PlanSummary, today: CalendarDate): PlanSection {
  if (!endDate) return 'undated';
  return endDate < today ? 'past' : 'upcoming';
}

/** Features the current or next trip, or else the first undated plan in the order of `plans`. */
export function groupPlans(
  plans: PlanSummary[],
  today: CalendarDate,
): { featuredPlan: PlanSummary | null; rows: PlanListRow[] } {
  const filterPlans = (section: PlanSection) =>
    plans.filter((plan) => getPlanSection(plan, today) === section);
  const upcomingPlans = filterPlans('upcoming').sort(compareStartDates);
  const undatedPlans = filterPlans('undated');
  const pastPlans = filterPlans('past').sort(compareStartDates).reverse();
  const featuredPlan = upcomingPlans[0] ?? undatedPlans[0] ?? null;

  const createRows = (section: PlanSection, sectionPlans: PlanSummary[]) =>
    sectionPlans
      .filter((plan) => plan !== featuredPlan)
      .map((plan, index) => ({ plan, section: index === 0 ? section : null }));

  return {
    featuredPlan,
    rows: [
      ...createRows('upcoming', upcomingPlans),
      ...createRows('undated', undatedPlans),
      ...createRows('past', pastPlans),
    ],
  };
}
