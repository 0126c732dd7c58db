import { randomInt } from 'node:crypto';
import { eq, lte } from 'drizzle-orm';
import { signInCodes } from '../../db/schema/index.ts';
import type { RouteContext } from '../../http/define-route.ts';
import { ProblemError } from '../../http/problem.ts';
import { consumePoint, enforceRateLimit } from '../../http/rate-limit.ts';
import { addSeconds } from '../../lib/clock.ts';
import { renderMail } from '../../lib/mail-layout.ts';
import { hashSecret } from '../../lib/secrets.ts';
import { limits } from '../../limits.ts';
import { getNetworkKey } from './sign-in-limiters.ts';

export function hashCode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

function generateCode(): string {
  return String(randomInt(10 ** limits.codeLength)).padStart(limits.codeLength, '0');
}

function renderCodeMail(email: string, code: string) {
  return renderMail({
    to: email,
    subject: `${code} is your Awning code`,
    heading: 'Your sign-in code',
    highlight: code,
    paragraphs: [
      `Enter it in the Awning app. It works once, for ${limits.codeLifetimeSeconds / 60} minutes.`,
      "Didn't ask for it? You can ignore this email. Nobody can sign in without the code.",
    ],
  });
}

/** Starts the resend cooldown in one statement. Returns false while a cooldown is running. */
async function startCooldown({ database, clock }: RouteContext, email: string): Promise<boolean> {
  const now = clock.now();
  const resendAllowedAt = addSeconds(now, limits.codeResendSeconds);
  const rows = await database
    .insert(signInCodes)
    .values({ email, expiresAt: now, resendAllowedAt })
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: { resendAllowedAt },
      setWhere: lte(signInCodes.resendAllowedAt, now),
    })
    .returning({ email: signInCodes.email });
  return rows.length > 0;
}

async function consumeEmailQuota({ signInLimiters }: RouteContext, email: string) {
  const key = hashSecret(email);
  if ((await consumePoint(signInLimiters.emailHourly, key)) !== null) return false;
  return (await consumePoint(signInLimiters.emailDaily, key)) === null;
}

async function revertCooldownAndQuota(context: RouteContext, email: string): Promise<void> {
  const { database, clock, signInLimiters } = context;
  await signInLimiters.emailHourly.reward(hashSecret(email));
  await signInLimiters.emailDaily.reward(hashSecret(email));
  await database
    .update(signInCodes)
    .set({ resendAllowedAt: clock.now() })
    .where(eq(signInCodes.email, email));
}

/** During the cooldown or past the email's quota, sends nothing and keeps the latest code valid. */
export async function sendCode(context: RouteContext, email: string, ipAddress: string) {
  const { database, mailer, clock, logger, signInLimiters } = context;
  await enforceRateLimit(signInLimiters.ipHourly, hashSecret(getNetworkKey(ipAddress)));
  if (!(await startCooldown(context, email))) return;
  if (!(await consumeEmailQuota(context, email))) return;

  const code = generateCode();
  try {
    await mailer.sendMail(renderCodeMail(email, code));
  } catch (error) {
    logger.error({ error }, 'Sending the sign-in code failed');
    await revertCooldownAndQuota(context, email);
    throw new ProblemError('mail_unavailable', 'The SMTP server did not accept the message');
  }

  // Stored after sending, so that an SMTP failure leaves the previous code valid.
  const storedCode = {
    codeHash: hashCode(email, code),
    failedAttemptCount: 0,
    expiresAt: addSeconds(clock.now(), limits.codeLifetimeSeconds),
  };
  await database
    .insert(signInCodes)
    .values({ email, resendAllowedAt: clock.now(), ...storedCode })
    .onConflictDoUpdate({ target: signInCodes.email, set: storedCode });
}
