import { usePrefetchQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { getAppearanceOptionsOptions } from '@/api';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  // Cached from the first launch on, so that the bio preview also works offline.
  usePrefetchQuery(getAppearanceOptionsOptions());
  return <Stack screenOptions={{ headerShown: false }} />;
}
