import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
// pg reports these conditions without a code.
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|trying to connect|not queryable/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? UNAVAILABLE_CODE_PATTERN.test(String(cause.code))
    : UNAVAILABLE_MESSAGE_PATTERN.test(cause.message);
}
