import { LRUCache } from 'lru-cache';
import type { Clock } from '../../lib/clock.ts';

const EVENTS_PER_WINDOW = 60;
const WINDOW_MS = 60_000;
const MAX_VISITOR_COUNT = 50_000;

/**
 * Counts each visitor's events in a fixed window that starts with the first one. Unlike
 * `RateLimiterMemory`, which keeps a timer per key, its memory is bounded under any traffic.
 */
export function createVisitorLimiter(clock: Clock) {
  const eventCounts = new LRUCache<string, number>({
    max: MAX_VISITOR_COUNT,
    ttl: WINDOW_MS,
    ttlResolution: 0,
    noUpdateTTL: true,
    perf: { now: () => clock.now().getTime() },
  });
  return {
    /** Returns false once `visitorHash` is past the limit. */
    tryConsume(visitorHash: string): boolean {
      const eventCount = (eventCounts.get(visitorHash) ?? 0) + 1;
      eventCounts.set(visitorHash, eventCount);
      return eventCount <= EVENTS_PER_WINDOW;
    },
  };
}
