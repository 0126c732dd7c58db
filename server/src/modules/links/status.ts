// The app repeats this rule; test-cases.json keeps the two equal.

export type LinkStatus = 'scheduled' | 'live' | 'expired';

export interface LinkSchedule {
  startsAt: Date | null;
  endsAt: Date | null;
}

/** A link is live from `startsAt` (inclusive) to `endsAt` (exclusive). */
export function getLinkStatus({ startsAt, endsAt }: LinkSchedule, now: Date): LinkStatus {
  if (startsAt && now < startsAt) return 'scheduled';
  if (endsAt && now >= endsAt) return 'expired';
  return 'live';
}
