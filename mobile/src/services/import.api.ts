import {
  createPageSchema,
  importJobSchema,
  importSummarySchema,
  type CandidateInput,
  type ImportJob,
  type ImportSummary,
  type Page,
} from '@wayfinch/common';
import type { SharedContent } from '../adapters/shareReceiver';
import type { ApiClient } from './apiClient';
import { uploadImage, type UploadContext } from './uploadImage';

/** Sending the same `id` again returns the existing job. */
export type ImportRequest = SharedContent & { id: string };

interface CandidateReference {
  jobId: string;
  candidateId: string;
}

export const IMPORT_LIST_QUERY_KEY = ['imports', 'list'];

export function getImportQueryKey(jobId: string): string[] {
  return ['imports', jobId];
}

export async function createImport(
  context: UploadContext,
  request: ImportRequest,
): Promise<ImportJob> {
  const body =
    'image' in request
      ? await uploadImage(context, `/imports/${request.id}/image`, request.image)
      : await context.apiClient.post('/imports', { id: request.id, url: request.text });
  return importJobSchema.parse(body);
}

export async function fetchImports(
  apiClient: ApiClient,
  params: { cursor?: string; limit: number },
): Promise<Page<ImportSummary>> {
  return createPageSchema(importSummarySchema).parse(await apiClient.get('/imports', { params }));
}

export async function fetchImport(apiClient: ApiClient, jobId: string): Promise<ImportJob> {
  return importJobSchema.parse(await apiClient.get(`/imports/${jobId}`));
}

export async function deleteImport(apiClient: ApiClient, jobId: string): Promise<void> {
  await apiClient.delete(`/imports/${jobId}`);
}

function getCandidatePath({ jobId, candidateId }: CandidateReference): string {
  return `/imports/${jobId}/candidates/${candidateId}`;
}

export async function saveCandidate(
  apiClient: ApiClient,
  reference: CandidateReference,
  input: CandidateInput,
): Promise<ImportJob> {
  return importJobSchema.parse(await apiClient.put(getCandidatePath(reference), input));
}

export async function setCandidateRemoved(
  apiClient: ApiClient,
  reference: CandidateReference,
  isRemoved: boolean,
): Promise<ImportJob> {
  return importJobSchema.parse(await apiClient.patch(getCandidatePath(reference), { isRemoved }));
}
