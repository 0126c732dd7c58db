import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { restoreSession, useSessionStore } from '@/store/session';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the session, the drafts and the cache are read from storage. */
export function StartupGate({ children }: PropsWithChildren) {
  const isCacheRestoring = useIsRestoring();
  const isReady = useSessionStore((state) => state.isRestored) && !isCacheRestoring;
  const [startupError, setStartupError] = useState<unknown>();
  useEffect(() => {
    restoreSession().catch(setStartupError);
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (startupError) throw startupError;
  return isReady ? children : null;
}
