// The registration of the account on this device, which the platform's other apps also read.
import { getDeviceStatus, getErrorCode } from '@/api';
import { getServices } from '@/services';

export interface DeviceAccount {
  deviceToken: string;
  email: string;
}

/** Resolves to null if no app on this device has a session; rejects without the server's answer. */
export async function validateDeviceToken(deviceToken: string): Promise<DeviceAccount | null> {
  try {
    const { data } = await getDeviceStatus({ body: { deviceToken } });
    return { deviceToken, email: data.email };
  } catch (error) {
    if (getErrorCode(error) === 'unauthenticated') return null;
    throw error;
  }
}

/** Keeps a registration that has replaced `deviceToken` in the meantime. */
export async function removeRegistration(deviceToken: string): Promise<void> {
  const { deviceAccountStore } = getServices();
  const registration = await deviceAccountStore.read();
  if (registration?.deviceToken === deviceToken) await deviceAccountStore.remove();
}

/** Removes the registration and returns its device token. */
export async function readAndRemoveRegistration(): Promise<string | undefined> {
  const { deviceAccountStore } = getServices();
  const registration = await deviceAccountStore.read();
  await deviceAccountStore.remove();
  return registration?.deviceToken;
}

/** Registers `deviceToken` again if it is still valid and no newer registration exists. */
export async function restoreRegistration(deviceToken: string): Promise<void> {
  const { deviceAccountStore } = getServices();
  if (!(await validateDeviceToken(deviceToken))) return;
  if (!(await deviceAccountStore.read())) await deviceAccountStore.write({ deviceToken });
}
