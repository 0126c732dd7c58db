import { and, eq, gt, not, notExists, sql, type Placeholder } from 'drizzle-orm';
import { getOnlyRow, type QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { accounts, devices, sessions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addSeconds, SECONDS_PER_DAY } from '../../lib/clock.ts';
import { generateToken, hashSecret } from '../../lib/secrets.ts';
import { limits } from '../../limits.ts';
import { getAccount } from '../accounts/service.ts';
import type { SignInResult } from './schemas.ts';

export interface Session {
  id: string;
  accountId: string;
  deviceId: string;
  deviceName: string;
  isDeletionPending: boolean;
}

interface NewSession {
  accountId: string;
  deviceName?: string;
  appId?: string;
  now: Date;
}

// Bounds the writes to `lastActiveAt`, so that most requests only read.
const ACTIVITY_RESOLUTION_SECONDS = 60;

/** A session whose `lastActiveAt` is not after the returned time has expired at `now`. */
export function getIdleCutoff(now: Date): Date {
  return addSeconds(now, -limits.sessionIdleDays * SECONDS_PER_DAY);
}

/** The SQL condition for a session that was used after `idleCutoff`. */
export function isSessionActive(idleCutoff: Date | Placeholder) {
  return gt(sessions.lastActiveAt, idleCutoff);
}

const getSessionQuery = definePreparedQuery((executor) =>
  executor
    .select({ session: sessions, deletionRequestedAt: accounts.deletionRequestedAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        isSessionActive(sql.placeholder('idleCutoff')),
      ),
    )
    .prepare('select_session'),
);

export async function signInOnNewDevice(
  transaction: QueryExecutor,
  { accountId, deviceName, appId, now }: NewSession,
): Promise<SignInResult> {
  const token = generateToken();
  const deviceToken = generateToken();
  const device = getOnlyRow(
    await transaction
      .insert(devices)
      .values({ accountId, tokenHash: hashSecret(deviceToken) })
      .returning(),
  );
  await transaction.insert(sessions).values({
    accountId,
    deviceId: device.id,
    tokenHash: hashSecret(token),
    deviceName: deviceName || 'Unknown device',
    appId: appId ?? 'awning',
    lastActiveAt: now,
  });
  return { token, deviceToken, account: await getAccount(transaction, accountId) };
}

/** Returns the active session of `token` and records its activity. */
export async function authenticateToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<Session | undefined> {
  const now = clock.now();
  const [row] = await getSessionQuery(database).execute({
    tokenHash: hashSecret(token),
    idleCutoff: getIdleCutoff(now),
  });
  if (!row) return undefined;

  const { id, accountId, deviceId, deviceName, lastActiveAt } = row.session;
  if (addSeconds(lastActiveAt, ACTIVITY_RESOLUTION_SECONDS) <= now) {
    await database.update(sessions).set({ lastActiveAt: now }).where(eq(sessions.id, id));
  }
  return {
    id,
    accountId,
    deviceId,
    deviceName,
    isDeletionPending: row.deletionRequestedAt !== null,
  };
}

/** Revokes every session and device token of the account. */
export async function revokeAllSessions(executor: QueryExecutor, accountId: string): Promise<void> {
  await executor.delete(devices).where(eq(devices.accountId, accountId));
}

export async function logOut(executor: QueryExecutor, session: Session, scope: 'app' | 'all') {
  if (scope === 'app') await executor.delete(sessions).where(eq(sessions.id, session.id));
  else await revokeAllSessions(executor, session.accountId);
}

/** Deletes idle sessions, then the devices that have no session. */
export async function deleteExpiredSessions({ database, clock }: Dependencies): Promise<void> {
  await database.delete(sessions).where(not(isSessionActive(getIdleCutoff(clock.now()))));
  const deviceSessions = database.select().from(sessions).where(eq(sessions.deviceId, devices.id));
  await database.delete(devices).where(notExists(deviceSessions));
}
