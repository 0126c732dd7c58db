import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../../db/database.ts';
import { rateLimits } from '../../db/schema/index.ts';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../lib/clock.ts';
import { limits } from '../../limits.ts';

export type SignInLimiters = ReturnType<typeof createSignInLimiters>;

/** The counters are in PostgreSQL, so all server processes share them. Keys must be hashes. */
export function createSignInLimiters(database: Database) {
  const createLimiter = (keyPrefix: string, points: number, duration: number) =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  return {
    ipHourly: createLimiter('codes_per_ip', limits.codesPerIpPerHour, SECONDS_PER_HOUR),
    emailHourly: createLimiter(
      'codes_per_email_hour',
      limits.codesPerEmailPerHour,
      SECONDS_PER_HOUR,
    ),
    emailDaily: createLimiter('codes_per_email_day', limits.codesPerEmailPerDay, SECONDS_PER_DAY),
  };
}
