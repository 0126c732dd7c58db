import type { z } from 'zod';
import type { FieldErrorCode } from './field-schemas.ts';
import { ProblemError } from './problem.ts';

const MAX_REPORTED_ISSUES = 20;

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  if (issue.code === 'custom') return issue.params?.fieldErrorCode ?? 'invalid';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  return 'invalid';
}

/** Parses a request body or query, or throws `validation_failed`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ ...issue, field: issue.path.join('.') || 'body' }));
  throw new ProblemError(
    'validation_failed',
    issues.map((issue) => `${issue.field}: ${issue.message}`).join('; '),
    { errors: issues.map((issue) => ({ field: issue.field, code: getFieldErrorCode(issue) })) },
  );
}

/** Parses path parameters. A malformed id cannot name a resource, so it is `not_found`. */
export function parsePathParams<Output>(schema: z.ZodType<Output>, params: unknown): Output {
  const result = schema.safeParse(params);
  if (result.success) return result.data;
  const paramNames = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new ProblemError('not_found', `Malformed path parameter: ${paramNames}`);
}
