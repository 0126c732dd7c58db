import { vi } from 'vitest';

/** Retries `assertion` until it passes. The timeout only bounds a failing test. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 50_000 });
}
