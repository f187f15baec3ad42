import { createApiClient, type ApiClient } from '@wayfinch/mobile/src/services/apiClient';
import { createSession, requestSignInCode } from '@wayfinch/mobile/src/services/user.api';
import axios, { type AxiosInstance } from 'axios';
import { vi } from 'vitest';
import { createInMemoryServer } from '../inMemoryServer/createInMemoryServer.ts';
import { IN_MEMORY_SIGN_IN_CODE } from '../inMemoryServer/user.routes.ts';
import { readSignInCode } from '../support/readSignInCode.ts';
import { setUpTestServer } from '../support/setUpTestServer.ts';

export const EMAIL = 'ana@example.com';

interface ContractTarget {
  name: string;
  anonymousClient: ApiClient;
  /** Signed in as `EMAIL`. */
  client: ApiClient;
}

function createClient(httpClient: AxiosInstance, token?: string): ApiClient {
  return createApiClient(httpClient, {
    getToken: () => token,
    getLanguage: () => 'en',
    onTokenRejected: vi.fn(),
  });
}

async function createTarget(
  name: string,
  httpClient: AxiosInstance,
  readCode: () => string,
): Promise<ContractTarget> {
  const anonymousClient = createClient(httpClient);
  await requestSignInCode(anonymousClient, EMAIL);
  const { token } = await createSession(anonymousClient, { email: EMAIL, code: readCode() });
  return { name, anonymousClient, client: createClient(httpClient, token) };
}

/** Returns the two servers that must give the same responses. */
export async function setUpContractTargets(): Promise<ContractTarget[]> {
  const { url, inbox } = await setUpTestServer();
  const apiHttpClient = axios.create({ baseURL: url, proxy: false });
  const inMemoryHttpClient = createInMemoryServer().httpClient;
  return [
    await createTarget('the API', apiHttpClient, () => readSignInCode(inbox, EMAIL)),
    await createTarget('the in-memory server', inMemoryHttpClient, () => IN_MEMORY_SIGN_IN_CODE),
  ];
}
