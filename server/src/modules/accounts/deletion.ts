import { and, eq, lte } from 'drizzle-orm';
import {
  BULK_TIMEOUT_MS,
  getOnlyRow,
  runTransaction,
  type QueryExecutor,
} from '../../db/database.ts';
import { accounts, profiles } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addSeconds, formatLongDate } from '../../lib/clock.ts';
import { renderMail } from '../../lib/mail-layout.ts';
import { revokeAllSessions } from '../auth/sessions.ts';
import { deleteSignInRecords } from '../auth/sign-in-records.ts';
import { getPurgeTime, PURGE_DELAY_SECONDS } from './service.ts';

function renderDeletionMail(email: string, purgeAt: Date, supportEmail: string) {
  return renderMail({
    to: email,
    subject: 'Your Awning account will be deleted',
    heading: 'Your account will be deleted on',
    highlight: formatLongDate(purgeAt),
    paragraphs: [
      "Your profiles are offline and you've been logged out on every device. On that date, we'll permanently delete your account and everything in it.",
      "Changed your mind, or didn't ask for this? Sign in to the Awning app before then and choose “Keep my account”. Your profiles will come back as drafts.",
      `Need help? Write to ${supportEmail}.`,
    ],
  });
}

/** A repeated request keeps the first purge time. An SMTP failure does not undo the request. */
export async function requestAccountDeletion(
  { database, clock, config, mailer, logger }: Dependencies,
  accountId: string,
): Promise<{ purgeAt: Date; isMailSent: boolean }> {
  const now = clock.now();
  const matchesId = eq(accounts.id, accountId);
  const { email, purgeAt } = await runTransaction(database, async (transaction) => {
    const account = getOnlyRow(
      await transaction.select().from(accounts).where(matchesId).for('no key update'),
    );
    const deletionRequestedAt = account.deletionRequestedAt ?? now;
    await transaction.update(accounts).set({ deletionRequestedAt }).where(matchesId);
    await transaction
      .update(profiles)
      .set({ status: 'draft', updatedAt: now })
      .where(eq(profiles.ownerId, accountId));
    await revokeAllSessions(transaction, accountId);
    return { email: account.email, purgeAt: getPurgeTime(deletionRequestedAt) };
  });

  try {
    await mailer.sendMail(renderDeletionMail(email, purgeAt, config.SUPPORT_EMAIL));
    return { purgeAt, isMailSent: true };
  } catch (error) {
    logger.error({ error, accountId }, 'Sending the deletion confirmation failed');
    return { purgeAt, isMailSent: false };
  }
}

export async function cancelAccountDeletion({ database }: Dependencies, accountId: string) {
  await database
    .update(accounts)
    .set({ deletionRequestedAt: null })
    .where(eq(accounts.id, accountId));
}

/** Deletes each account past its purge time in its own transaction; foreign keys cascade. */
export async function purgeAccounts({ database, clock, logger }: Dependencies): Promise<void> {
  const isDue = lte(accounts.deletionRequestedAt, addSeconds(clock.now(), -PURGE_DELAY_SECONDS));
  const dueAccounts = await database.select().from(accounts).where(isDue);
  for (const { id, email } of dueAccounts) {
    const purgeAccount = async (transaction: QueryExecutor) => {
      // `isDue` is checked again, since the deletion may have been canceled after the SELECT.
      const { rowCount } = await transaction
        .delete(accounts)
        .where(and(eq(accounts.id, id), isDue));
      if (rowCount === 0) return;
      await deleteSignInRecords(transaction, email);
      logger.info({ accountId: id }, 'Account purged');
    };
    await runTransaction(database, purgeAccount, { timeoutMs: BULK_TIMEOUT_MS });
  }
}
