import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { BULK_TIMEOUT_MS, runTransaction, type Database } from '../src/db/database.ts';
import { addSeconds, formatUtcDate, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../src/lib/clock.ts';
import { UNKNOWN_LOCATION } from '../src/lib/geo-locator.ts';
import { getLinkStatus, type LinkSchedule } from '../src/modules/links/status.ts';

export interface Audience {
  /** The average today. A year ago it was a fifth of that. */
  dailyVisitorCount: number;
  cities: { country: string; city: string; weight: number }[];
}

export interface WeightedLink extends LinkSchedule {
  id: string;
  weight: number;
}

interface Traffic {
  profileId: string;
  audience: Audience;
  links: WeightedLink[];
}

const DAY_COUNT = 365;
/** From Sunday to Saturday. */
const WEEKDAY_FACTORS = [1.25, 0.6, 0.8, 0.85, 0.9, 1.1, 1.5];
/** Days with three times the traffic, as after a mention in the press. */
const SPIKE_DAYS_AGO = [24, 131, 250];
const REPEAT_VIEW_PROBABILITY = 0.35;
const CLICK_PROBABILITY = 0.4;
const unknownCity = { country: UNKNOWN_LOCATION, city: UNKNOWN_LOCATION, weight: 2 };
const devices = [
  { device: 'mobile', weight: 76 },
  { device: 'desktop', weight: 18 },
  { device: 'tablet', weight: 5 },
  { device: 'other', weight: 1 },
];

/** Returns a number in [0, 1) that depends only on `seed`, so every run draws the same charts. */
function getRandomFraction(seed: string): number {
  return parseInt(hash('sha256', seed).slice(0, 8), 16) / 2 ** 32;
}

function pickByWeight<Option extends { weight: number }>(options: Option[], seed: string) {
  const totalWeight = options.reduce((total, { weight }) => total + weight, 0);
  let remainingWeight = getRandomFraction(seed) * totalWeight;
  for (const option of options) {
    remainingWeight -= option.weight;
    if (remainingWeight < 0) return option;
  }
  throw new Error(`options: expected a positive total weight, received ${totalWeight}`);
}

function getVisitorCount(audience: Audience, dayStart: Date, daysAgo: number): number {
  const growthFactor = 0.2 ** (daysAgo / DAY_COUNT);
  const weekdayFactor = WEEKDAY_FACTORS[dayStart.getUTCDay()] ?? 1;
  const spikeFactor = SPIKE_DAYS_AGO.includes(daysAgo) ? 3 : 1;
  const noiseFactor = 0.75 + getRandomFraction(`${audience.dailyVisitorCount}:${daysAgo}`) / 2;
  return Math.round(
    audience.dailyVisitorCount * growthFactor * weekdayFactor * spikeFactor * noiseFactor,
  );
}

/** One visitor's events, as rows of `events`: a view, then perhaps another and perhaps a click. */
function buildVisit({ profileId, audience, links }: Traffic, dayStart: Date, seed: string) {
  const hour = 6 + 16 * getRandomFraction(`${seed}:hour`);
  const at = addSeconds(dayStart, hour * SECONDS_PER_HOUR);
  const { country, city } = pickByWeight([...audience.cities, unknownCity], `${seed}:city`);
  const { device } = pickByWeight(devices, `${seed}:device`);
  const visitor = { visitor_hash: hash('sha256', seed), country, city, device };
  const view = {
    ...visitor,
    profile_id: profileId,
    kind: 'view',
    link_id: null as string | null,
    at,
  };

  const rows = [view];
  if (getRandomFraction(`${seed}:repeat`) < REPEAT_VIEW_PROBABILITY) {
    rows.push({ ...view, at: addSeconds(at, 600) });
  }
  if (getRandomFraction(`${seed}:click`) < CLICK_PROBABILITY) {
    const liveLinks = links.filter((link) => getLinkStatus(link, at) === 'live');
    rows.push({ ...view, kind: 'click', link_id: pickByWeight(liveLinks, `${seed}:link`).id });
  }
  return rows;
}

function buildDay(traffic: Traffic, todayStart: Date, daysAgo: number) {
  const dayStart = addSeconds(todayStart, -daysAgo * SECONDS_PER_DAY);
  const visitorCount = getVisitorCount(traffic.audience, dayStart, daysAgo);
  return Array.from({ length: visitorCount }, (_, visitorIndex) =>
    buildVisit(traffic, dayStart, `${daysAgo}:${visitorIndex}`),
  ).flat();
}

/** Inserts a year of growing traffic that peaks at weekends and ends at `now`. */
export async function insertDemoEvents(database: Database, traffic: Traffic, now: Date) {
  const todayStart = new Date(formatUtcDate(now));
  const rows = Array.from({ length: DAY_COUNT }, (_, daysAgo) =>
    buildDay(traffic, todayStart, daysAgo),
  )
    .flat()
    .filter(({ at }) => at <= now);
  // One JSON parameter, since the rows have more values than a statement can have parameters.
  const statement = sql`
    insert into events (profile_id, kind, link_id, visitor_hash, country, city, device, at)
    select profile_id, kind, link_id, visitor_hash, country, city, device, at
    from json_populate_recordset(null::events, ${JSON.stringify(rows)})
  `;
  await runTransaction(database, (transaction) => transaction.execute(statement), {
    timeoutMs: BULK_TIMEOUT_MS,
  });
}
