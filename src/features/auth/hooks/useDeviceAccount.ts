import { queryOptions, useQuery } from '@tanstack/react-query';
import { transientQueryMeta } from '@/api/queryClient';
import { getServices } from '@/services';
import { removeRegistration, validateDeviceToken, type DeviceAccount } from '@/store/deviceAccount';
import { useSessionStore } from '@/store/session';

async function findDeviceAccount(): Promise<DeviceAccount | null> {
  const registration = await getServices().deviceAccountStore.read();
  if (!registration) return null;
  const deviceAccount = await validateDeviceToken(registration.deviceToken);
  if (!deviceAccount) await removeRegistration(registration.deviceToken);
  return deviceAccount;
}

export const deviceAccountOptions = queryOptions({
  queryKey: ['deviceAccount'],
  queryFn: findDeviceAccount,
  meta: transientQueryMeta,
  // Another app can sign in or log out while this one is in the background.
  staleTime: 0,
});

/** The account that another app on this device is signed in to, once the server confirms it. */
export function useDeviceAccount(): DeviceAccount | null {
  const isSignedOut = useSessionStore(({ session, isEnding }) => !session && !isEnding);
  return useQuery({ ...deviceAccountOptions, enabled: isSignedOut }).data ?? null;
}
