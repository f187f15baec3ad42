import {
  travelMatrixSchema,
  type DurationMatrix,
  type TravelMatrixRequest,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

/** Short, because the caller can compute the same matrix on the device. */
const MATRIX_TIMEOUT_MS = 3000;

export async function fetchDurationMatrix(
  apiClient: ApiClient,
  request: TravelMatrixRequest,
): Promise<DurationMatrix> {
  const body = await apiClient.post('/travel-matrix', request, { timeout: MATRIX_TIMEOUT_MS });
  return travelMatrixSchema.parse(body).durationsS;
}
