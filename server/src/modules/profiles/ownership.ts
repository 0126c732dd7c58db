import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { profiles } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/problem.ts';

export type ProfileRow = typeof profiles.$inferSelect;

export type OwnedProfileKey = {
  accountId: string;
  profileId: string;
};

const matchesKey = and(
  eq(profiles.id, sql.placeholder('profileId')),
  eq(profiles.ownerId, sql.placeholder('accountId')),
);

const getProfileQuery = definePreparedQuery((executor) =>
  executor.select().from(profiles).where(matchesKey).prepare('select_owned_profile'),
);

/** Throws `not_found` for a missing profile and for another account's alike. */
export async function getOwnedProfile(executor: QueryExecutor, key: OwnedProfileKey) {
  const [profile] = await getProfileQuery(executor).execute(key);
  if (!profile) throw createNotFoundError('profile', key.profileId);
  return profile;
}

/** As `getOwnedProfile`, and serializes writes to the profile and its content until commit. */
export async function lockOwnedProfile(transaction: QueryExecutor, key: OwnedProfileKey) {
  const query = transaction.select().from(profiles).where(matchesKey).for('no key update');
  const [profile] = await query.execute(key);
  if (!profile) throw createNotFoundError('profile', key.profileId);
  return profile;
}

/** The SQL condition for the rows of the profile that the placeholders of `OwnedProfileKey` name. */
export function belongsToOwnedProfile(profileIdColumn: Column): SQL {
  return sql`${profileIdColumn} = (select ${profiles.id} from ${profiles} where ${matchesKey})`;
}

/**
 * Runs a query that filters by `belongsToOwnedProfile`. Only an empty result needs a second round
 * trip, which throws `not_found` as `getOwnedProfile` does.
 */
export async function listOwnedRows<Row>(
  executor: QueryExecutor,
  getQuery: (executor: QueryExecutor) => { execute(key: OwnedProfileKey): Promise<Row[]> },
  key: OwnedProfileKey,
): Promise<Row[]> {
  const rows = await getQuery(executor).execute(key);
  if (rows.length === 0) await getOwnedProfile(executor, key);
  return rows;
}
