import { and, desc, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.ts';
import { sessions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { revokeDeviceToken } from '../auth/devices.ts';
import { isSessionActive, type Session } from '../auth/sessions.ts';
import type { SessionSummary } from './schemas.ts';

export async function listSessions(
  { database, clock }: Dependencies,
  currentSession: Session,
): Promise<SessionSummary[]> {
  const rows = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.accountId, currentSession.accountId), isSessionActive(clock.now())))
    .orderBy(desc(eq(sessions.id, currentSession.id)), desc(sessions.lastActiveAt), sessions.id);
  return rows.map(({ id, deviceName, appId, lastActiveAt }) => ({
    id,
    deviceName,
    appId,
    lastActiveAt: lastActiveAt.toISOString(),
    current: id === currentSession.id,
  }));
}

/** A session on another device also loses its device token, so its app cannot sign in again. */
export function revokeSession(
  { database }: Dependencies,
  currentSession: Session,
  sessionId: string,
): Promise<void> {
  const isTarget = and(
    eq(sessions.id, sessionId),
    eq(sessions.accountId, currentSession.accountId),
  );
  return runTransaction(database, async (transaction) => {
    const [target] = await transaction.select().from(sessions).where(isTarget);
    if (!target) throw createNotFoundError('session', sessionId);
    // The device is locked before the session, as in `signInWithDevice`, to avoid a deadlock.
    if (target.deviceId !== currentSession.deviceId) {
      await revokeDeviceToken(transaction, target.deviceId);
    }
    await transaction.delete(sessions).where(isTarget);
  });
}
