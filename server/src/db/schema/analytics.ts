import { bigint, date, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.ts';
import { createProfileReference } from './profiles.ts';

export const eventKind = pgEnum('event_kind', ['view', 'click']);
export const deviceType = pgEnum('device_type', ['mobile', 'desktop', 'tablet', 'other']);

export const events = pgTable(
  'events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    profileId: createProfileReference(),
    kind: eventKind().notNull(),
    /** No foreign key: a link's row is removed only with its profile, and so with its events. */
    linkId: uuid(),
    /** SHA-256 in hexadecimal. */
    visitorHash: text().notNull(),
    /** ISO 3166-1 alpha-2, or 'Unknown'. */
    country: text().notNull(),
    city: text().notNull(),
    device: deviceType().notNull(),
    at: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.profileId, table.kind, table.at)],
);

/** One random salt per UTC day, shared by all server processes and deleted after that day. */
export const visitorSalts = pgTable('visitor_salts', {
  day: date().primaryKey(),
  salt: text().notNull(),
});
