import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { ProblemError } from './problem.ts';

/** Consumes one point. Returns the seconds until `key` may retry, or null within the limit. */
export async function consumePoint(limiter: RateLimiterAbstract, key: string) {
  try {
    await limiter.consume(key);
    return null;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return Math.ceil(rejection.msBeforeNext / 1000);
    throw rejection;
  }
}

/** Consumes one point, or throws `rate_limited`. */
export async function enforceRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  const retryAfterSeconds = await consumePoint(limiter, key);
  if (retryAfterSeconds === null) return;
  throw new ProblemError(
    'rate_limited',
    `Limit ${limiter.keyPrefix} exceeded: ${limiter.points} requests per ${limiter.duration} s`,
    { retryAfterSeconds },
  );
}
