import { ApiError } from '@wayfinch/common';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

/** Returns the IPv4 address or the IPv6 subnet of the client. */
export function getIpAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Protects one instance from overload. Product quotas are counted in PostgreSQL instead. */
export function limitRequestRate(
  maxRequestsPerMinute: number,
  getKey: (request: Request) => string,
): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: maxRequestsPerMinute,
    keyGenerator: getKey,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(
        new ApiError('RATE_LIMITED', `Requests are limited to ${maxRequestsPerMinute} per minute`),
      ),
  });
}
