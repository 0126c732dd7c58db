import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { getAccountOptions, getAppearanceOptionsOptions } from '@/api';
import { DeletionPendingScreen } from '@/features/account/screens/DeletionPendingScreen';

export const unstable_settings = { anchor: '(tabs)' };

function SignedInStack() {
  // Cached from the first launch on, so that the bio preview also works offline.
  usePrefetchQuery(getAppearanceOptionsOptions());
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** A pending deletion replaces every signed-in route. An account that is still loading does not. */
export default function SignedInLayout() {
  const { data: account } = useQuery(getAccountOptions());
  if (!account?.purgeAt) return <SignedInStack />;
  return <DeletionPendingScreen email={account.email} purgeAt={account.purgeAt} />;
}
