import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { findNextStatusChange, type LinkSchedule } from '../status';

/** A longer delay overflows the 32-bit argument of setTimeout, which then fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The current time in milliseconds, updated whenever the status of one of `schedules` changes. */
export function useScheduleClock(schedules: LinkSchedule[]): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const nextChangeMs = findNextStatusChange(schedules, nowMs);

  useEffect(() => {
    if (nextChangeMs === Infinity) return;
    const delayMs = Math.min(Math.max(nextChangeMs - Date.now(), 0), MAX_TIMEOUT_MS);
    // A timer may fire early; the state must still change for the next one to be set.
    const timer = setTimeout(() => setNowMs(Math.max(Date.now(), nowMs + 1)), delayMs);
    return () => clearTimeout(timer);
  }, [nextChangeMs, nowMs]);

  // Timers are suspended in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setNowMs(Date.now());
    });
    return () => subscription.remove();
  }, []);

  return nowMs;
}
