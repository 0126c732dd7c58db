import { lt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { getOnlyRow, type Database } from '../../db/database.ts';
import { visitorSalts } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatUtcDate, SECONDS_PER_DAY } from '../../lib/clock.ts';
import { generateToken } from '../../lib/secrets.ts';

const MS_PER_DAY = SECONDS_PER_DAY * 1000;

/** The first process to insert a salt for `day` wins; the no-op update returns it to the others. */
async function upsertSalt(database: Database, day: string): Promise<string> {
  const rows = await database
    .insert(visitorSalts)
    .values({ day, salt: generateToken() })
    .onConflictDoUpdate({ target: visitorSalts.day, set: { day: sql`excluded.day` } })
    .returning();
  return getOnlyRow(rows).salt;
}

/** Holds the salt of one UTC day in memory: the next day's replaces it. */
export function createSaltStore(database: Database) {
  const cache = new LRUCache<number, string>({
    max: 1,
    fetchMethod: (epochDay) => upsertSalt(database, formatUtcDate(new Date(epochDay * MS_PER_DAY))),
    ignoreFetchAbort: true,
  });
  return {
    getSalt: (now: Date) => cache.forceFetch(Math.floor(now.getTime() / MS_PER_DAY)),
  };
}

export async function deleteExpiredSalts({ database, clock }: Dependencies): Promise<void> {
  await database.delete(visitorSalts).where(lt(visitorSalts.day, formatUtcDate(clock.now())));
}
