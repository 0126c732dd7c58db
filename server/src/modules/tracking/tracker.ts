import { hash } from 'node:crypto';
import type { Request } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies.ts';
import { consumePoint } from '../../http/rate-limit.ts';
import { createEventWriter, type NewEvent } from './event-writer.ts';
import { createSaltStore } from './salts.ts';
import { classifyUserAgent } from './user-agent.ts';

type EventTarget = Pick<NewEvent, 'profileId' | 'kind' | 'linkId'>;

const EVENTS_PER_VISITOR_PER_MINUTE = 60;
const PURPOSE_HEADERS = ['sec-purpose', 'purpose', 'x-purpose', 'x-moz'];
const SPECULATIVE_PURPOSE_PATTERN = /prefetch|prerender|preview/i;
// A dual-stack socket reports an IPv4 client as ::ffff:a.b.c.d.
const IPV4_MAPPED_PREFIX_PATTERN = /^::ffff:(?=\d+\.)/i;

function isSpeculativeRequest(request: Request): boolean {
  return PURPOSE_HEADERS.some((name) => SPECULATIVE_PURPOSE_PATTERN.test(request.get(name) ?? ''));
}

export function createTracker({ database, geoLocator, clock, logger }: Dependencies) {
  const saltStore = createSaltStore(database);
  const eventWriter = createEventWriter(database);
  const visitorLimiter = new RateLimiterMemory({
    keyPrefix: '',
    points: EVENTS_PER_VISITOR_PER_MINUTE,
    duration: 60,
  });

  async function writeEventIfCounted(request: Request, target: EventTarget): Promise<void> {
    if (request.method !== 'GET' || isSpeculativeRequest(request)) return;
    const userAgent = request.get('user-agent') ?? '';
    const device = classifyUserAgent(userAgent);
    if (device === 'bot') return;

    const at = clock.now();
    const ipAddress = (request.ip ?? '').replace(IPV4_MAPPED_PREFIX_PATTERN, '');
    const visitorHash = hash('sha256', ipAddress + userAgent + (await saltStore.getSalt(at)));
    const isRateLimited = (await consumePoint(visitorLimiter, visitorHash)) !== null;
    if (isRateLimited) return;

    const { country, city } = geoLocator.locateAddress(ipAddress);
    const { profileId, kind, linkId } = target;
    await eventWriter.writeEvent({
      profileId,
      kind,
      linkId,
      visitorHash,
      country,
      city,
      device,
      at,
    });
  }

  return {
    /** Resolves after the event is committed. It never rejects: a failure is only logged. */
    recordEvent: (request: Request, target: EventTarget) =>
      writeEventIfCounted(request, target).catch((error: unknown) =>
        logger.error({ error, profileId: target.profileId }, 'Event insert failed'),
      ),
  };
}
