import {
  createPageSchema,
  planDeltaSchema,
  planSchema,
  planSummarySchema,
  type ContentEdit,
  type NewPlan,
  type Plan,
  type PlanDelta,
  type PlanMutation,
  type PlanSummary,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

const PLAN_PAGE_SIZE = 100;

const planPageSchema = createPageSchema(planSummarySchema);

export async function fetchPlan(apiClient: ApiClient, planId: string): Promise<Plan> {
  return planSchema.parse(await apiClient.get(`/plans/${planId}`));
}

export async function fetchAllPlanSummaries(apiClient: ApiClient): Promise<PlanSummary[]> {
  const summaries: PlanSummary[] = [];
  let cursor: string | undefined;
  do {
    const params = { limit: PLAN_PAGE_SIZE, cursor };
    const page = planPageSchema.parse(await apiClient.get('/plans', { params }));
    summaries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return summaries;
}

function getRequestOptions(mutation: PlanMutation) {
  return { headers: { 'Idempotency-Key': mutation.id } };
}

function getCustomPlaces(mutation: PlanMutation) {
  return mutation.places.filter((place) => place.origin === 'custom');
}

export async function sendPlanCreation(
  apiClient: ApiClient,
  mutation: PlanMutation,
  newPlan: NewPlan,
): Promise<Plan> {
  const body = { ...newPlan, id: mutation.planId, customPlaces: getCustomPlaces(mutation) };
  return planSchema.parse(await apiClient.post('/plans', body, getRequestOptions(mutation)));
}

export async function sendPlanDeletion(
  apiClient: ApiClient,
  mutation: PlanMutation,
): Promise<void> {
  await apiClient.delete(`/plans/${mutation.planId}`, getRequestOptions(mutation));
}

function sendEditRequest(
  apiClient: ApiClient,
  mutation: PlanMutation,
  edit: ContentEdit,
  version: number,
): Promise<unknown> {
  const { planId } = mutation;
  const fields = { version, customPlaces: getCustomPlaces(mutation) };
  const options = getRequestOptions(mutation);
  switch (edit.type) {
    case 'updatePlan':
      return apiClient.patch(`/plans/${planId}`, { ...fields, ...edit.changes }, options);
    case 'addStops':
      return apiClient.post('/stops', { ...fields, planId, stops: edit.stops }, options);
    case 'updateStop':
      return apiClient.patch(`/stops/${edit.stopId}`, { version, ...edit.changes }, options);
    default:
      return apiClient.post(`/plans/${planId}/edits`, { ...fields, edit }, options);
  }
}

export async function sendPlanEdit(
  apiClient: ApiClient,
  mutation: PlanMutation,
  edit: ContentEdit,
  version: number,
): Promise<PlanDelta> {
  return planDeltaSchema.parse(await sendEditRequest(apiClient, mutation, edit, version));
}
