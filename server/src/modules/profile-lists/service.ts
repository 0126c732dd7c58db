// The rules that links, items and pages share. Every write holds the lock of the profile's row.
import { randomUUID } from 'node:crypto';
import { and, eq, getTableName, max, sql, type SQL } from 'drizzle-orm';
import { runTransaction, type Database, type QueryExecutor } from '../../db/database.ts';
import { isConstraintViolation } from '../../db/errors.ts';
import { profiles, type items, type links, type pages } from '../../db/schema/index.ts';
import { createNotFoundError, ProblemError } from '../../http/problem.ts';
import { lockOwnedProfile, type OwnedProfileKey } from '../profiles/ownership.ts';

export interface ProfileList {
  resourceName: string;
  table: typeof links | typeof items | typeof pages;
  /** The maximum number of entries in one profile. */
  limit: number;
  /** Excludes soft-deleted rows, where the table has them. */
  filter?: SQL;
}

export interface OwnedEntryKey {
  accountId: string;
  id: string;
}

interface EntryCreation<Row> {
  /** Client-generated. When the profile already has this entry, `updateRow` replaces `insertRow`. */
  id: string | undefined;
  insertRow(
    transaction: QueryExecutor,
    columns: { id: string; profileId: string; position: number },
  ): Promise<Row>;
  updateRow(transaction: QueryExecutor, id: string): Promise<Row>;
}

function buildListCondition(list: ProfileList, profileId: string): SQL | undefined {
  return and(eq(list.table.profileId, profileId), list.filter);
}

async function listEntryIds(executor: QueryExecutor, list: ProfileList, profileId: string) {
  const rows = await executor
    .select({ id: list.table.id })
    .from(list.table)
    .where(buildListCondition(list, profileId));
  return rows.map((row) => row.id);
}

/** Returns a position after every entry of the profile. */
export async function getNextPosition(
  transaction: QueryExecutor,
  list: ProfileList,
  profileId: string,
): Promise<number> {
  const [row] = await transaction
    .select({ lastPosition: max(list.table.position) })
    .from(list.table)
    .where(buildListCondition(list, profileId));
  return (row?.lastPosition ?? -1) + 1;
}

/** Returns the entry's profile id. Throws `not_found` for a missing entry and another account's. */
export async function getOwnedEntryProfileId(
  executor: QueryExecutor,
  { table, filter, resourceName }: ProfileList,
  { accountId, id }: OwnedEntryKey,
): Promise<string> {
  const [profile] = await executor
    .select({ id: profiles.id })
    .from(profiles)
    .innerJoin(table, eq(table.profileId, profiles.id))
    .where(and(eq(table.id, id), eq(profiles.ownerId, accountId), filter));
  if (!profile) throw createNotFoundError(resourceName, id);
  return profile.id;
}

/** Runs `writeRow` in a transaction in which the entry exists and belongs to the account. */
export function writeOwnedEntry<Result>(
  database: Database,
  list: ProfileList,
  key: OwnedEntryKey,
  writeRow: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const profileId = await getOwnedEntryProfileId(transaction, list, key);
    await lockOwnedProfile(transaction, { accountId: key.accountId, profileId });
    // The previous holder of the lock may have deleted the entry.
    await getOwnedEntryProfileId(transaction, list, key);
    return writeRow(transaction);
  });
}

/** Appends an entry to the profile's list, or throws `limit_reached`. Idempotent for one `id`. */
export async function createEntry<Row>(
  database: Database,
  list: ProfileList,
  key: OwnedProfileKey,
  creation: EntryCreation<Row>,
): Promise<Row> {
  const { resourceName, limit } = list;
  const id = creation.id?.toLowerCase() ?? randomUUID();
  try {
    return await runTransaction(database, async (transaction) => {
      const { id: profileId } = await lockOwnedProfile(transaction, key);
      const entryIds = await listEntryIds(transaction, list, profileId);
      if (entryIds.includes(id)) return creation.updateRow(transaction, id);
      if (entryIds.length >= limit) {
        const detail = `A profile has at most ${limit} ${resourceName}s`;
        throw new ProblemError('limit_reached', detail, { limit });
      }
      const position = await getNextPosition(transaction, list, profileId);
      return creation.insertRow(transaction, { id, profileId, position });
    });
  } catch (error) {
    // The id belongs to another profile's entry or to a soft-deleted one.
    if (isConstraintViolation(error, `${getTableName(list.table)}_pkey`)) {
      throw createNotFoundError(resourceName, id);
    }
    throw error;
  }
}

/** Sets each position to its index in `orderedIds` (lower case, unique), or throws `order_stale`. */
export async function reorderEntries(
  database: Database,
  list: ProfileList,
  key: OwnedProfileKey,
  orderedIds: string[],
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const { id: profileId } = await lockOwnedProfile(transaction, key);
    const entryIds = await listEntryIds(transaction, list, profileId);
    const isSameSet =
      entryIds.length === orderedIds.length && entryIds.every((id) => orderedIds.includes(id));
    if (!isSameSet) {
      throw new ProblemError(
        'order_stale',
        `orderedIds differs from the ${entryIds.length} ${list.resourceName} ids of profile id=${profileId}`,
      );
    }
    await transaction
      .update(list.table)
      .set({
        position: sql`array_position(${sql.param(orderedIds)}::uuid[], ${list.table.id}) - 1`,
      })
      .where(buildListCondition(list, profileId));
  });
}
