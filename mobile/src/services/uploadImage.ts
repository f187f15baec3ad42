import type { ImagePicker, LocalImage } from '../adapters/imagePicker';
import type { ApiClient } from './apiClient';

const UPLOAD_TIMEOUT_MS = 60_000;

export interface UploadContext {
  apiClient: ApiClient;
  adapters: { imagePicker: ImagePicker };
}

/** Sends `image` with PUT to a route that uses `parseImageUpload`. Resolves to the response body. */
export async function uploadImage(
  { apiClient, adapters }: UploadContext,
  path: string,
  image: LocalImage,
): Promise<unknown> {
  return apiClient.put(path, await adapters.imagePicker.createUploadBody(image), {
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
