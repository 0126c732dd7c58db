import { useSyncExternalStore } from 'react';

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

export function useSecondsUntil(timestamp: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((timestamp - Date.now()) / 1000)),
  );
}
