import {
  signInResponseSchema,
  userSchema,
  type SignInRequest,
  type SignInResponse,
  type User,
  type UserChanges,
} from '@wayfinch/common';
import type { ApiClient } from './apiClient';

export async function requestSignInCode(apiClient: ApiClient, email: string): Promise<void> {
  await apiClient.post('/auth/codes', { email });
}

export async function createSession(
  apiClient: ApiClient,
  credentials: SignInRequest,
): Promise<SignInResponse> {
  return signInResponseSchema.parse(await apiClient.post('/auth/sessions', credentials));
}

export async function deleteSession(apiClient: ApiClient): Promise<void> {
  await apiClient.delete('/me/session');
}

export async function fetchCurrentUser(apiClient: ApiClient): Promise<User> {
  return userSchema.parse(await apiClient.get('/me'));
}

export async function updateCurrentUser(apiClient: ApiClient, changes: UserChanges): Promise<User> {
  return userSchema.parse(await apiClient.patch('/me', changes));
}
