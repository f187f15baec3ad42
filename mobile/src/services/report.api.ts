import type { ReportRequest } from '@wayfinch/common';
import type { ApiClient } from './apiClient';

export async function createReport(apiClient: ApiClient, report: ReportRequest): Promise<void> {
  await apiClient.post('/reports', report);
}
