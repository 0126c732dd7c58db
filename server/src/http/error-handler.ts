import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseUnavailable } from '../db/errors.ts';
import type { Logger } from '../lib/logger.ts';
import { limits } from '../limits.ts';
import { ProblemError, problemStatuses } from './problem.ts';

/** Maps any thrown value to a problem, and logs those that the client did not cause. */
export function convertToProblem(error: unknown, logger: Logger): ProblemError {
  if (error instanceof ProblemError) return error;

  // Express and its body parser mark client errors with `status`. Their messages quote the input.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ProblemError('payload_too_large', `body exceeds ${limits.jsonBodyMaxBytes} bytes`);
  }
  if (status >= 400 && status < 500) {
    return new ProblemError('request_malformed', 'The JSON body or the URL cannot be decoded');
  }

  logger.error({ error }, 'Request failed');
  return isDatabaseUnavailable(error)
    ? new ProblemError('service_unavailable', 'The database is unavailable')
    : new ProblemError('internal_error', 'Unexpected server error');
}

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message: detail, extensions } = convertToProblem(error, logger);
    const status = problemStatuses[code];
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (extensions.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(extensions.retryAfterSeconds));
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail, ...extensions });
  };
}
