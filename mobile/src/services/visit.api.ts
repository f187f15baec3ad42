import { visitResultSchema, type VisitRequest, type VisitResult } from '@wayfinch/common';
import type { ApiClient } from './apiClient';

export async function createVisit(
  apiClient: ApiClient,
  request: VisitRequest,
): Promise<VisitResult> {
  return visitResultSchema.parse(await apiClient.post('/visits', request));
}
