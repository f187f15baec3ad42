import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** An HTTP client that answers every request with `response`, without a socket. */
export function createFakeTileServer() {
  const requests: InternalAxiosRequestConfig[] = [];
  // Every tile shares `data`, so 500 MB of tiles take the memory of one.
  const response = { status: 200, contentType: 'image/png', data: new ArrayBuffer(1000) };
  const actionByRequestCount = new Map<number, () => void>();

  const httpClient = axios.create({
    adapter: (config) => {
      requests.push(config);
      actionByRequestCount.get(requests.length)?.();
      const { status, contentType, data } = response;
      if (!config.validateStatus?.(status)) return Promise.reject(new AxiosError(`HTTP ${status}`));
      const headers = { 'content-type': contentType };
      return Promise.resolve({ status, statusText: '', headers, data, config });
    },
  });

  /** Runs `action` while request number `requestCount` is in flight. */
  function runAtRequest(requestCount: number, action: () => void): void {
    actionByRequestCount.set(requestCount, action);
  }

  return { httpClient, requests, response, runAtRequest };
}
