import * as SecureStore from 'expo-secure-store';
import { APP_ID } from '@/config/appId';
import type { SecretStore } from '../types';

export function createSecretStore<Value>(
  key: string,
  extraOptions: SecureStore.SecureStoreOptions = {},
): SecretStore<Value> {
  const options = {
    // An iOS query without `accessGroup` also searches the shared group, where an item of another
    // app could match the default service name.
    keychainService: APP_ID,
    // Readable when iOS starts the app in the background, and never restored onto another phone.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    ...extraOptions,
  };
  return {
    read: async () => JSON.parse((await SecureStore.getItemAsync(key, options)) ?? 'null'),
    write: (value) => SecureStore.setItemAsync(key, JSON.stringify(value), options),
    remove: () => SecureStore.deleteItemAsync(key, options),
  };
}
