import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { accounts, organisations } from '../../db/schema/index.ts';
import { ProblemError } from '../../http/problem.ts';
import { addSeconds, SECONDS_PER_DAY } from '../../lib/clock.ts';
import { limits } from '../../limits.ts';
import { matchesEmailDomain } from '../organisations/service.ts';
import type { Account } from './schemas.ts';

export const PURGE_DELAY_SECONDS = limits.accountPurgeDays * SECONDS_PER_DAY;

export function getPurgeTime(deletionRequestedAt: Date): Date {
  return addSeconds(deletionRequestedAt, PURGE_DELAY_SECONDS);
}

const getAccountQuery = definePreparedQuery((executor) =>
  executor
    .select({ account: accounts, orgId: organisations.id })
    .from(accounts)
    .leftJoin(organisations, matchesEmailDomain)
    .where(eq(accounts.id, sql.placeholder('accountId')))
    .prepare('select_account'),
);

export async function getAccount(executor: QueryExecutor, accountId: string): Promise<Account> {
  const { account, orgId } = getOnlyRow(await getAccountQuery(executor).execute({ accountId }));
  return {
    id: account.id,
    email: account.email,
    createdAt: account.createdAt.toISOString(),
    orgId,
    deletionRequestedAt: account.deletionRequestedAt?.toISOString() ?? null,
    purgeAt: account.deletionRequestedAt && getPurgeTime(account.deletionRequestedAt).toISOString(),
  };
}

export function createDeletionPendingError(accountId: string): ProblemError {
  return new ProblemError(
    'account_deletion_pending',
    `Account id=${accountId} is scheduled for deletion`,
  );
}

/** Returns the id of the account with `email`, which is created if it does not exist. */
export async function upsertAccount(executor: QueryExecutor, email: string, now: Date) {
  const rows = await executor
    .insert(accounts)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  return getOnlyRow(rows).id;
}

/** Serializes the transactions of one account, so that a count stays valid until commit. */
export async function lockAccount(transaction: QueryExecutor, accountId: string): Promise<void> {
  await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
}
