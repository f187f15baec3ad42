import type { IncomingMessage } from 'node:http';
import { ipKeyGenerator } from 'express-rate-limit';
import resolveProxyAddress from 'proxy-addr';

/** Equals `getIpAddress` for a request that bypasses Express, whose `request.ip` is this call. */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
  const isTrustedProxy = (_address: string, hopIndex: number) => hopIndex < trustedProxyCount;
  // A socket that has already closed has no address.
  return ipKeyGenerator(resolveProxyAddress(request, isTrustedProxy) || '');
}
