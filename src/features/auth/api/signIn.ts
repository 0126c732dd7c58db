import { signInWithDevice, verifyCode } from '@/api';
import { APP_ID } from '@/config/appId';
import { startSession } from '@/store/session';
import { getDeviceName } from '../deviceName';
import { clearPendingCode } from '../pendingCode';

export async function signInWithCode(email: string, code: string): Promise<void> {
  const body = { email, code, appId: APP_ID, deviceName: getDeviceName() };
  const { data } = await verifyCode({ body });
  await startSession(data);
  clearPendingCode();
}

export async function signInWithDeviceToken(deviceToken: string): Promise<void> {
  const body = { deviceToken, appId: APP_ID, deviceName: getDeviceName() };
  const { data } = await signInWithDevice({ body });
  await startSession(data);
  clearPendingCode();
}
