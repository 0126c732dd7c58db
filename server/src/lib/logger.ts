import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/**
 * Drizzle, PostgreSQL, SMTP and socket errors put query parameters, email addresses or IP addresses
 * in `message`, so their SQL text or error code is logged in its place.
 */
function describeError(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  return 'code' in error ? String(error.code) : error.message;
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    description: describeError(error),
    stack: error.stack?.split(error.message).at(-1)?.trim(),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors under the `error` key, with a message: `logger.error({ error }, 'Insert failed')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { error: serializeError } }, destination);
}
