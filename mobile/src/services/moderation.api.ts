import {
  createPageSchema,
  hostApplicationSchema,
  moderationCaseSchema,
  moderationCountsSchema,
  reportedImageSchema,
  type CaseDecision,
  type HostApplication,
  type HostDecision,
  type ModerationCase,
  type ModerationCounts,
  type Page,
  type ReportedImage,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

const casePageSchema = createPageSchema(moderationCaseSchema);
const applicationPageSchema = createPageSchema(hostApplicationSchema);

export async function fetchModerationCounts(apiClient: ApiClient): Promise<ModerationCounts> {
  return moderationCountsSchema.parse(await apiClient.get('/moderation/counts'));
}

export async function fetchOpenCases(
  apiClient: ApiClient,
  cursor: string | undefined,
): Promise<Page<ModerationCase>> {
  return casePageSchema.parse(await apiClient.get('/moderation/cases', { params: { cursor } }));
}

export async function fetchReportedImage(
  apiClient: ApiClient,
  caseId: string,
  imageId: string,
): Promise<ReportedImage> {
  const body = await apiClient.get(`/moderation/cases/${caseId}/images/${imageId}`);
  return reportedImageSchema.parse(body);
}

export async function sendCaseDecision(
  apiClient: ApiClient,
  caseId: string,
  decision: CaseDecision,
): Promise<void> {
  await apiClient.post(`/moderation/cases/${caseId}/decision`, decision);
}

export async function fetchPendingApplications(
  apiClient: ApiClient,
  cursor: string | undefined,
): Promise<Page<HostApplication>> {
  const body = await apiClient.get('/moderation/host-applications', { params: { cursor } });
  return applicationPageSchema.parse(body);
}

export async function sendHostDecision(
  apiClient: ApiClient,
  applicantId: string,
  decision: HostDecision,
): Promise<void> {
  await apiClient.post(`/moderation/host-applications/${applicantId}/decision`, decision);
}
