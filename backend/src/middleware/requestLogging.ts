import type { RequestHandler } from 'express';
import type { Logger } from '../config/logger.ts';

/** Logs the route pattern, never the URL: paths and queries hold invite codes and coordinates. */
export function logRequests(logger: Logger): RequestHandler {
  return (request: { method: string; route?: { path: string } }, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      logger.http('Request finished', {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      });
    });
    next();
  };
}
