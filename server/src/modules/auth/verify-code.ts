import { eq } from 'drizzle-orm';
import { runTransaction, type QueryExecutor } from '../../db/database.ts';
import { signInCodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ProblemError } from '../../http/problem.ts';
import { limits } from '../../limits.ts';
import { upsertAccount } from '../accounts/service.ts';
import type { CodeVerification, SignInResult } from './schemas.ts';
import { hashCode } from './send-code.ts';
import { signInOnNewDevice } from './sessions.ts';

function createVoidedCodeError(): ProblemError {
  return new ProblemError(
    'too_many_attempts',
    `code: voided after ${limits.codeMaxAttempts} failed attempts; request a new one`,
  );
}

/** Deletes a matching code. Returns a rejection instead of throwing it, so the attempt commits. */
async function redeemCode(
  transaction: QueryExecutor,
  { email, code }: CodeVerification,
  now: Date,
): Promise<ProblemError | null> {
  const matchesEmail = eq(signInCodes.email, email);
  const [storedCode] = await transaction
    .select()
    .from(signInCodes)
    .where(matchesEmail)
    .for('update');
  if (!storedCode || storedCode.expiresAt <= now) {
    return new ProblemError('code_expired', 'code: expired, already used or never requested');
  }
  if (storedCode.failedAttemptCount >= limits.codeMaxAttempts) return createVoidedCodeError();

  if (storedCode.codeHash === hashCode(email, code)) {
    await transaction.delete(signInCodes).where(matchesEmail);
    return null;
  }

  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  await transaction.update(signInCodes).set({ failedAttemptCount }).where(matchesEmail);
  const attemptsRemaining = limits.codeMaxAttempts - failedAttemptCount;
  return attemptsRemaining === 0
    ? createVoidedCodeError()
    : new ProblemError('code_invalid', 'code: does not match', { attemptsRemaining });
}

export async function verifyCode(
  { database, clock }: Dependencies,
  verification: CodeVerification,
): Promise<SignInResult> {
  const now = clock.now();
  const outcome = await runTransaction(database, async (transaction) => {
    const rejection = await redeemCode(transaction, verification, now);
    if (rejection) return rejection;
    const accountId = await upsertAccount(transaction, verification.email, now);
    return signInOnNewDevice(transaction, { ...verification, accountId, now });
  });
  if (outcome instanceof ProblemError) throw outcome;
  return outcome;
}
