import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { profiles } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../http/problem.ts';

export type ProfileRow = typeof profiles.$inferSelect;

export interface OwnedProfileKey {
  accountId: string;
  profileId: string;
}

function selectOwnedProfile(executor: QueryExecutor, { accountId, profileId }: OwnedProfileKey) {
  return executor
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, profileId), eq(profiles.ownerId, accountId)));
}

/** Throws `not_found` for a missing profile and for another account's alike. */
export async function getOwnedProfile(executor: QueryExecutor, key: OwnedProfileKey) {
  const [profile] = await selectOwnedProfile(executor, key);
  if (!profile) throw createNotFoundError('profile', key.profileId);
  return profile;
}

/** As `getOwnedProfile`, and serialises writes to the profile and its content until commit. */
export async function lockOwnedProfile(transaction: QueryExecutor, key: OwnedProfileKey) {
  const [profile] = await selectOwnedProfile(transaction, key).for('no key update');
  if (!profile) throw createNotFoundError('profile', key.profileId);
  return profile;
}
