import { isAxiosError } from 'axios';
import type { Problem, ProblemCode } from './generated';

export type ApiErrorCode = ProblemCode | 'network_error' | 'timeout';

/** Replaces AxiosError, whose `config` would carry the token into the cache and crash reports. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly problem?: Problem,
  ) {
    super(`API request failed with code=${code}`);
    this.name = 'ApiError';
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Problem | undefined>(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response)
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error');
  // A proxy or a captive portal answers without a problem document.
  const problem = error.response.data;
  return problem?.code ? new ApiError(problem.code, problem) : new ApiError('service_unavailable');
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function getProblem(error: unknown): Problem | undefined {
  return error instanceof ApiError ? error.problem : undefined;
}

/** For a delete: an attempt that timed out, or another device, may have completed it already. */
export function ignoreNotFound(error: unknown): void {
  if (getErrorCode(error) !== 'not_found') throw error;
}
