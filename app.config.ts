import type { ConfigContext } from 'expo/config';
import { parseEnvironment } from './src/config/env.ts';

const ACCESS_GROUP_PATTERN = /^[A-Z0-9]{10}\.[\w.-]+$/;

/** Adds the keychain entitlement of one-tap sign-in to app.json. */
export default function createConfig({ config }: ConfigContext) {
  // Fails a release build that could not start, instead of its first launch.
  if (process.env.NODE_ENV === 'production') parseEnvironment(process.env);

  const sharedGroup = process.env.EXPO_PUBLIC_KEYCHAIN_ACCESS_GROUP;
  if (!sharedGroup) return config;

  const bundleIdentifier = config.ios?.bundleIdentifier;
  if (!ACCESS_GROUP_PATTERN.test(sharedGroup) || sharedGroup.endsWith(`.${bundleIdentifier}`)) {
    throw new Error(
      `EXPO_PUBLIC_KEYCHAIN_ACCESS_GROUP: expected TEAMID.name with a name other than ${bundleIdentifier}, received ${sharedGroup}`,
    );
  }
  // iOS stores an item without an access group, such as the session token, in the first group.
  const accessGroups = [`$(AppIdentifierPrefix)${bundleIdentifier}`, sharedGroup];
  const entitlements = { ...config.ios?.entitlements, 'keychain-access-groups': accessGroups };
  return { ...config, ios: { ...config.ios, entitlements } };
}
