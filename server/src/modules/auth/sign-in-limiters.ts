import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../../db/database.ts';
import { rateLimits } from '../../db/schema/index.ts';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../lib/clock.ts';
import { limits } from '../../limits.ts';

export type SignInLimiters = ReturnType<typeof createSignInLimiters>;

/** Returns the /64 prefix of an IPv6 address, since one client controls all of its addresses. */
export function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  // `process` converts an IPv4-mapped address to IPv4.
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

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
