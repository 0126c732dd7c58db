import { z } from 'zod';
import { bioRevisionSchema } from '../modules/bio/schemas.ts';
import { fieldErrorCodes } from './field-schemas.ts';

export const problemStatuses = {
  validation_failed: 400,
  request_malformed: 400,
  code_invalid: 400,
  unauthenticated: 401,
  account_deletion_pending: 403,
  profile_suspended: 403,
  not_found: 404,
  handle_taken: 409,
  slug_taken: 409,
  bio_conflict: 409,
  order_stale: 409,
  limit_reached: 409,
  code_expired: 410,
  payload_too_large: 413,
  image_too_large: 413,
  image_unsupported: 415,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof problemStatuses;

const fieldErrorSchema = z
  .object({ field: z.string(), code: z.enum(fieldErrorCodes) })
  .meta({ id: 'FieldError' });

export type FieldError = z.output<typeof fieldErrorSchema>;

const problemExtensionsSchema = z.object({
  errors: z.array(fieldErrorSchema).optional().describe('With validation_failed'),
  attemptsRemaining: z.int().optional().describe('With code_invalid'),
  currentRevision: bioRevisionSchema.optional().describe('With bio_conflict'),
  limit: z.int().optional().describe('With limit_reached'),
  supportEmail: z.string().optional().describe('With profile_suspended'),
  retryAfterSeconds: z.int().optional().describe('With rate_limited; equals Retry-After'),
});

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(problemStatuses) as ProblemCode[]).meta({ id: 'ProblemCode' }),
    detail: z.string(),
    ...problemExtensionsSchema.shape,
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document' });

type ProblemExtensions = z.output<typeof problemExtensionsSchema>;

/** An error with an HTTP response. `detail` must not contain an email, code, token or user text. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly extensions: ProblemExtensions;

  constructor(code: ProblemCode, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    this.code = code;
    this.extensions = extensions;
  }
}

export function createNotFoundError(resourceName: string, id: string): ProblemError {
  return new ProblemError('not_found', `No ${resourceName} with id=${id}`);
}

export function createFieldError(fieldError: FieldError, detail: string): ProblemError {
  return new ProblemError('validation_failed', `${fieldError.field}: ${detail}`, {
    errors: [fieldError],
  });
}
