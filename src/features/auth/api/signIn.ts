import { deviceName, modelName } from 'expo-device';
import { verifyCode } from '@/api';
import { startSession } from '@/store/session';
import { clearPendingCode } from '../pendingCode';

const APP_ID = 'awning';

export async function signInWithCode(email: string, code: string): Promise<void> {
  const body = { email, code, appId: APP_ID, deviceName: modelName ?? deviceName ?? undefined };
  const { data } = await verifyCode({ body });
  await startSession(data);
  clearPendingCode();
}
