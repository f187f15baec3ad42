import { z } from 'zod';
import type { LocalImage } from '../adapters/imagePicker';
import type { ApiClient } from './apiClient';
import { uploadImage, type UploadContext } from './uploadImage';

/** An export or a deletion touches every row of the user. */
const ACCOUNT_REQUEST_TIMEOUT_MS = 60_000;

const dataExportSchema = z.looseObject({ exportedAt: z.iso.datetime() });

export async function uploadAvatar(context: UploadContext, image: LocalImage): Promise<void> {
  await uploadImage(context, '/me/avatar', image);
}

export async function deleteAvatar(apiClient: ApiClient): Promise<void> {
  await apiClient.delete('/me/avatar');
}

export async function fetchDataExport(apiClient: ApiClient) {
  const body = await apiClient.get('/me/export', { timeout: ACCOUNT_REQUEST_TIMEOUT_MS });
  return dataExportSchema.parse(body);
}

export async function deleteAccount(apiClient: ApiClient): Promise<void> {
  await apiClient.delete('/me', { timeout: ACCOUNT_REQUEST_TIMEOUT_MS });
}
