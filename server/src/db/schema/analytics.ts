import { sql } from 'drizzle-orm';
import { bigint, date, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.ts';
import { createProfileReference } from './profiles.ts';

export const eventKind = pgEnum('event_kind', ['view', 'click']);
export const deviceType = pgEnum('device_type', ['mobile', 'desktop', 'tablet', 'other']);

/**
 * The covering index and the autovacuum settings, which Drizzle cannot declare, are in the
 * migration `create_events_covering_index`. Every column that analytics reads must be in that index.
 */
export const events = pgTable('events', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  profileId: createProfileReference(),
  kind: eventKind().notNull(),
  /** No foreign key: a link's row is removed only with its profile, and so with its events. */
  linkId: uuid(),
  /** SHA-256 in hexadecimal. */
  visitorHash: text().notNull(),
  /** `visitorHash` in 64 bits: an eighth of the size in the index, and far cheaper to sort. */
  visitorKey: bigint({ mode: 'bigint' }).generatedAlwaysAs(sql`hashtextextended(visitor_hash, 0)`),
  /** ISO 3166-1 alpha-2, or 'Unknown'. */
  country: text().notNull(),
  city: text().notNull(),
  device: deviceType().notNull(),
  at: createInstantColumn().notNull(),
});

/** One random salt per UTC day, shared by all server processes and deleted after that day. */
export const visitorSalts = pgTable('visitor_salts', {
  day: date().primaryKey(),
  salt: text().notNull(),
});
