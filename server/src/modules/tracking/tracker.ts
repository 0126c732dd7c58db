import { hash } from 'node:crypto';
import type { Request } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { createEventWriter, type NewEvent } from './event-writer.ts';
import { createSaltStore } from './salts.ts';
import { classifyUserAgent } from './user-agent.ts';
import { createVisitorLimiter } from './visitor-limiter.ts';

type EventTarget = Pick<NewEvent, 'profileId' | 'kind' | 'linkId'>;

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
  const visitorLimiter = createVisitorLimiter(clock);

  async function writeEventIfCounted(request: Request, target: EventTarget): Promise<void> {
    if (request.method !== 'GET' || isSpeculativeRequest(request)) return;
    const userAgent = request.get('user-agent') ?? '';
    const device = classifyUserAgent(userAgent);
    if (device === 'bot') return;

    const at = clock.now();
    const ipAddress = (request.ip ?? '').replace(IPV4_MAPPED_PREFIX_PATTERN, '');
    const visitorHash = hash('sha256', ipAddress + userAgent + (await saltStore.getSalt(at)));
    if (!visitorLimiter.tryConsume(visitorHash)) return;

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
