import { Platform } from 'react-native';
import type { PlatformServices } from '@/services';

/** `require` evaluates only one set: the native modules throw when a browser imports them. */
export function loadPlatformServices(): PlatformServices {
  return Platform.OS === 'web'
    ? require('./browser').browserServices
    : require('@/services/native').nativeServices;
}
