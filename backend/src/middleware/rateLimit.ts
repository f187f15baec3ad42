import { ApiError } from '@wayfinch/common';
import { Router, type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { ServerConfig } from '../config/config.ts';
import { getUserId } from './authentication.ts';

const PUBLIC_PATHS = ['/auth', '/invites', '/privacy', '/terms', '/delete-account'];

/** One screen loads dozens of images, and many phones can share an IP address. */
const FREQUENT_PUBLIC_PATHS = ['/health', '/images'];
const FREQUENT_RATE_FACTOR = 10;

/** These decode an image or build an itinerary before any daily quota applies. */
const CPU_INTENSIVE_PATHS = [
  '/me/avatar',
  '/post-photos',
  '/imports/:id/image',
  '/threads/:id/interests-messages',
];
const CPU_INTENSIVE_RATE_DIVISOR = 10;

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

export function limitPublicRequests({ maxRequestsPerMinute }: ServerConfig): Router {
  const maxFrequentRequests = maxRequestsPerMinute * FREQUENT_RATE_FACTOR;
  return Router()
    .use(PUBLIC_PATHS, limitRequestRate(maxRequestsPerMinute, getIpAddress))
    .use(FREQUENT_PUBLIC_PATHS, limitRequestRate(maxFrequentRequests, getIpAddress));
}

/** Counts only 401 errors, so a valid session from the same IP address is never refused. */
export function limitRejectedCredentials({
  maxRequestsPerMinute,
}: ServerConfig): ErrorRequestHandler {
  const limitRate = limitRequestRate(maxRequestsPerMinute, getIpAddress);
  return (error, request, response, next) => {
    if (!(error instanceof ApiError) || error.status !== 401) return next(error);
    return limitRate(request, response, (rateError?: unknown) => next(rateError ?? error));
  };
}

export function limitUserRequests({ maxRequestsPerMinute }: ServerConfig): Router {
  const maxCpuIntensiveRequests = Math.ceil(maxRequestsPerMinute / CPU_INTENSIVE_RATE_DIVISOR);
  return Router()
    .use(limitRequestRate(maxRequestsPerMinute, getUserId))
    .use(CPU_INTENSIVE_PATHS, limitRequestRate(maxCpuIntensiveRequests, getUserId));
}
