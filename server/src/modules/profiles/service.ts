import { randomUUID } from 'node:crypto';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import {
  BULK_TIMEOUT_MS,
  getOnlyRow,
  runTransaction,
  type QueryExecutor,
} from '../../db/database.ts';
import { isConstraintViolation } from '../../db/errors.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { categories, profiles, suspendedHandles } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError, createNotFoundError, ProblemError } from '../../http/problem.ts';
import { limits } from '../../limits.ts';
import { createDeletionPendingError, getAccount, lockAccount } from '../accounts/service.ts';
import { findHandleViolation } from './handles.ts';
import {
  getOwnedProfile,
  lockOwnedProfile,
  type OwnedProfileKey,
  type ProfileRow,
} from './ownership.ts';
import type { HandleAvailability, Profile, ProfileCreation, ProfileUpdate } from './schemas.ts';
import { buildPublicUrl, serializeProfile } from './serialize.ts';

const getProfilesQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(profiles)
    .where(eq(profiles.ownerId, sql.placeholder('accountId')))
    .orderBy(profiles.createdAt, profiles.handle)
    .prepare('select_profiles'),
);

const getTakenHandleQuery = definePreparedQuery((executor) =>
  executor
    .select({ handle: profiles.handle })
    .from(profiles)
    .where(eq(profiles.handle, sql.placeholder('handle')))
    .unionAll(
      executor
        .select({ handle: suspendedHandles.handle })
        .from(suspendedHandles)
        .where(eq(suspendedHandles.handle, sql.placeholder('handle'))),
    )
    .prepare('select_taken_handle'),
);

function createHandleTakenError(handle: string): ProblemError {
  return new ProblemError('handle_taken', `handle=${handle} belongs to another profile`);
}

async function assertCategoryExists(executor: QueryExecutor, categoryId: string): Promise<void> {
  if ((await executor.$count(categories, eq(categories.id, categoryId))) > 0) return;
  throw createFieldError({ field: 'categoryId', code: 'invalid' }, `unknown id=${categoryId}`);
}

export async function checkHandle(
  { database, config }: Dependencies,
  handle: string,
): Promise<HandleAvailability> {
  const violation = findHandleViolation(handle);
  if (violation === 'invalid') return { available: false, reason: violation, publicUrl: null };
  const isTaken = (await getTakenHandleQuery(database).execute({ handle })).length > 0;
  const reason = violation ?? (isTaken ? 'taken' : null);
  return { available: reason === null, reason, publicUrl: buildPublicUrl(config, handle) };
}

export async function listProfiles({ database, config }: Dependencies, accountId: string) {
  const rows = await getProfilesQuery(database).execute({ accountId });
  return rows.map((row) => serializeProfile(config, row));
}

export async function getProfile({ database, config }: Dependencies, key: OwnedProfileKey) {
  return serializeProfile(config, await getOwnedProfile(database, key));
}

export async function createProfile(
  { database, config, clock }: Dependencies,
  accountId: string,
  { id = randomUUID(), ...fields }: ProfileCreation,
): Promise<Profile> {
  const now = clock.now();
  const isOwned = eq(profiles.ownerId, accountId);
  try {
    return await runTransaction(database, async (transaction) => {
      await assertCategoryExists(transaction, fields.categoryId);
      await lockAccount(transaction, accountId);
      const otherProfileCount = await transaction.$count(
        profiles,
        and(isOwned, ne(profiles.id, id)),
      );
      const limit = limits.profilesPerAccount;
      if (otherProfileCount >= limit) {
        throw new ProblemError('limit_reached', `An account has at most ${limit} profiles`, {
          limit,
        });
      }
      const [row] = await transaction
        .insert(profiles)
        .values({ ...fields, id, ownerId: accountId, createdAt: now, updatedAt: now })
        .onConflictDoUpdate({
          target: profiles.id,
          set: { ...fields, updatedAt: now },
          setWhere: isOwned,
        })
        .returning();
      if (!row) throw createNotFoundError('profile', id);
      const suspensionCount = await transaction.$count(
        suspendedHandles,
        eq(suspendedHandles.handle, row.handle),
      );
      if (suspensionCount > 0 && !row.suspendedAt) throw createHandleTakenError(row.handle);
      return serializeProfile(config, row);
    });
  } catch (error) {
    if (isConstraintViolation(error, 'profiles_handle_unique')) {
      throw createHandleTakenError(fields.handle);
    }
    throw error;
  }
}

/** The caller holds the profile's lock, which a deletion request needs to unpublish it. */
async function assertPublishable(transaction: QueryExecutor, config: Config, profile: ProfileRow) {
  if (profile.suspendedAt) {
    throw new ProblemError(
      'profile_suspended',
      `Profile id=${profile.id} is suspended; contact ${config.SUPPORT_EMAIL}`,
      { supportEmail: config.SUPPORT_EMAIL },
    );
  }
  if (profile.displayName === '') {
    throw createFieldError({ field: 'displayName', code: 'required' }, 'required when status=live');
  }
  // The deletion may have been requested after this request was authorized.
  const account = await getAccount(transaction, profile.ownerId);
  if (account.deletionRequestedAt) throw createDeletionPendingError(account.id);
}

export function updateProfile(
  { database, config, clock }: Dependencies,
  key: OwnedProfileKey,
  update: ProfileUpdate,
): Promise<Profile> {
  return runTransaction(database, async (transaction) => {
    const profile = { ...(await lockOwnedProfile(transaction, key)), ...update };
    if (update.categoryId) await assertCategoryExists(transaction, update.categoryId);
    if (profile.status === 'live') await assertPublishable(transaction, config, profile);
    const rows = await transaction
      .update(profiles)
      .set({ ...update, updatedAt: clock.now() })
      .where(eq(profiles.id, profile.id))
      .returning();
    return serializeProfile(config, getOnlyRow(rows));
  });
}

export async function deleteProfile({ database }: Dependencies, key: OwnedProfileKey) {
  const { id } = await getOwnedProfile(database, key);
  await runTransaction(
    database,
    (transaction) => transaction.delete(profiles).where(eq(profiles.id, id)),
    { timeoutMs: BULK_TIMEOUT_MS },
  );
}
