import { and, desc, eq, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { sessions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { revokeDeviceToken } from '../auth/devices.ts';
import { getIdleCutoff, isSessionActive, type Session } from '../auth/sessions.ts';
import type { SessionSummary } from './schemas.ts';

const getSessionsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.accountId, sql.placeholder('accountId')),
        isSessionActive(sql.placeholder('idleCutoff')),
      ),
    )
    .orderBy(
      desc(eq(sessions.id, sql.placeholder('currentSessionId'))),
      desc(sessions.lastActiveAt),
      sessions.id,
    )
    .prepare('select_sessions'),
);

export async function listSessions(
  { database, clock }: Dependencies,
  currentSession: Session,
): Promise<SessionSummary[]> {
  const rows = await getSessionsQuery(database).execute({
    accountId: currentSession.accountId,
    currentSessionId: currentSession.id,
    idleCutoff: getIdleCutoff(clock.now()),
  });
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
