import type { DeviceAccountStore } from '../types';
import { createSecretStore } from './secretStore';

/** Shared on iOS through `accessGroup`. On Android, expo-secure-store is private to this app. */
export const deviceAccountStore: DeviceAccountStore = createSecretStore('deviceAccount', {
  keychainService: 'platform',
  accessGroup: process.env.EXPO_PUBLIC_KEYCHAIN_ACCESS_GROUP || undefined,
});
