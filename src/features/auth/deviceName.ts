import * as Device from 'expo-device';
import { Platform } from 'react-native';

/**
 * Since iOS 16 `deviceName` is only "iPhone", while `modelName` is "iPhone 17 Pro". On Android
 * `modelName` is often a code such as "SM-S921B", while `deviceName` is the name in Settings.
 */
export function getDeviceName(): string | undefined {
  const { deviceName, modelName } = Device;
  const names = Platform.OS === 'ios' ? [modelName, deviceName] : [deviceName, modelName];
  return names.find(Boolean) ?? undefined;
}
