import { and, desc, eq } from 'drizzle-orm';
import { runTransaction, type QueryExecutor } from '../../db/database.ts';
import { accounts, devices, sessions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ProblemError } from '../../http/problem.ts';
import { generateToken, hashSecret } from '../../lib/secrets.ts';
import { getAccount } from '../accounts/service.ts';
import type { DeviceSignIn, SignInResult } from './schemas.ts';
import { getIdleCutoff, isSessionActive } from './sessions.ts';

/** Locks the device of `deviceToken`, or throws `unauthenticated` if it has no active session. */
async function lockActiveDevice(executor: QueryExecutor, deviceToken: string, now: Date) {
  const [device] = await executor
    .select({
      id: devices.id,
      accountId: devices.accountId,
      email: accounts.email,
      name: sessions.deviceName,
    })
    .from(devices)
    .innerJoin(accounts, eq(accounts.id, devices.accountId))
    .innerJoin(sessions, eq(sessions.deviceId, devices.id))
    .where(and(eq(devices.tokenHash, hashSecret(deviceToken)), isSessionActive(getIdleCutoff(now))))
    .orderBy(desc(sessions.lastActiveAt))
    .limit(1)
    .for('no key update', { of: devices });
  if (device) return device;
  throw new ProblemError(
    'unauthenticated',
    'deviceToken: unknown, revoked or without an active session',
  );
}

export async function getDeviceStatus({ database, clock }: Dependencies, deviceToken: string) {
  const { email } = await lockActiveDevice(database, deviceToken, clock.now());
  return { email };
}

/** A device has one session per `appId`: a repeated sign-in replaces that session's token. */
export function signInWithDevice(
  { database, clock }: Dependencies,
  { deviceToken, appId, deviceName }: DeviceSignIn,
): Promise<SignInResult> {
  const now = clock.now();
  const token = generateToken();
  return runTransaction(database, async (transaction) => {
    const { id: deviceId, accountId, name } = await lockActiveDevice(transaction, deviceToken, now);
    const fields = {
      tokenHash: hashSecret(token),
      deviceName: deviceName || name,
      lastActiveAt: now,
    };
    const { rowCount } = await transaction
      .update(sessions)
      .set(fields)
      .where(and(eq(sessions.deviceId, deviceId), eq(sessions.appId, appId)));
    if (rowCount === 0) {
      await transaction.insert(sessions).values({ ...fields, accountId, deviceId, appId });
    }
    return { token, deviceToken, account: await getAccount(transaction, accountId) };
  });
}

/** Replaces the device's token with one that no client holds; its sessions stay valid. */
export async function revokeDeviceToken(executor: QueryExecutor, deviceId: string): Promise<void> {
  await executor
    .update(devices)
    .set({ tokenHash: hashSecret(generateToken()) })
    .where(eq(devices.id, deviceId));
}
