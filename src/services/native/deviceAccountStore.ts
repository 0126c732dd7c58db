import type { DeviceAccountStore } from '../types';
import { createSecretStore } from './secretStore';

export const deviceAccountStore: DeviceAccountStore = createSecretStore('deviceAccount', {
  accessGroup: process.env.EXPO_PUBLIC_KEYCHAIN_ACCESS_GROUP || undefined,
});
