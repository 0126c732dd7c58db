import { and, eq, like, lte } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { rateLimits, signInCodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashSecret } from '../../lib/secrets.ts';

/** Deletes the rows that are keyed by `email` and have no foreign key to its account. */
export async function deleteSignInRecords(executor: QueryExecutor, email: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.email, email));
  // rate-limiter-flexible stores its keys as `keyPrefix:key`.
  await executor.delete(rateLimits).where(like(rateLimits.key, `%:${hashSecret(email)}`));
}

/** Keeps a row while its resend cooldown is running. */
export async function deleteExpiredCodes({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database
    .delete(signInCodes)
    .where(and(lte(signInCodes.expiresAt, now), lte(signInCodes.resendAllowedAt, now)));
}
