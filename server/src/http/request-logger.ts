import type { RequestHandler } from 'express';
import type { Logger } from '../lib/logger.ts';

/** Logs the route pattern, not the URL or any header, so no token or visitor data is recorded. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'API request',
      );
    });
    next();
  };
}
