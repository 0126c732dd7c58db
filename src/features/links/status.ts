// Repeats server/src/modules/links/status.ts; server/test-cases.json keeps the two equal.
import type { Link } from '@/api';

export type LinkStatus = 'scheduled' | 'live' | 'expired';
export type LinkSchedule = Pick<Link, 'startsAt' | 'endsAt'>;

/** A link is live from `startsAt` (inclusive) to `endsAt` (exclusive). */
export function getLinkStatus({ startsAt, endsAt }: LinkSchedule, nowMs: number): LinkStatus {
  if (startsAt && nowMs < Date.parse(startsAt)) return 'scheduled';
  if (endsAt && nowMs >= Date.parse(endsAt)) return 'expired';
  return 'live';
}

/** The first start or end after `nowMs`, or Infinity. */
export function findNextStatusChange(schedules: LinkSchedule[], nowMs: number): number {
  const instants = schedules
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .filter((instant) => instant !== null)
    .map((instant) => Date.parse(instant));
  return Math.min(...instants.filter((instantMs) => instantMs > nowMs));
}

export function isScheduleValid({ startsAt, endsAt }: LinkSchedule): boolean {
  return !startsAt || !endsAt || Date.parse(endsAt) > Date.parse(startsAt);
}
