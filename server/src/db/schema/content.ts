import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.ts';
import { images } from './media.ts';
import { createProfileReference } from './profiles.ts';

export const itemKind = pgEnum('item_kind', ['product', 'service']);

export const links = pgTable(
  'links',
  {
    id: createIdColumn(),
    profileId: createProfileReference(),
    title: text().notNull(),
    url: text().notNull(),
    starred: boolean().notNull().default(false),
    position: integer().notNull(),
    startsAt: createInstantColumn(),
    endsAt: createInstantColumn(),
    /** A deleted link keeps its row, so that analytics can still show its title. */
    deletedAt: createInstantColumn(),
  },
  (table) => [index().on(table.profileId)],
);

export const items = pgTable(
  'items',
  {
    id: createIdColumn(),
    profileId: createProfileReference(),
    kind: itemKind().notNull(),
    name: text().notNull(),
    description: text().notNull().default(''),
    priceMinor: bigint({ mode: 'number' }),
    currency: text().notNull(),
    imageId: uuid().references(() => images.id, { onDelete: 'set null' }),
    visible: boolean().notNull().default(true),
    position: integer().notNull(),
  },
  (table) => [index().on(table.profileId), index().on(table.imageId)],
);

export const pages = pgTable(
  'pages',
  {
    id: createIdColumn(),
    profileId: createProfileReference(),
    title: text().notNull(),
    slug: text().notNull(),
    body: text().notNull().default(''),
    position: integer().notNull(),
  },
  (table) => [unique('pages_profile_id_slug_unique').on(table.profileId, table.slug)],
);

export const locations = pgTable('locations', {
  profileId: createProfileReference().primaryKey(),
  line1: text('line1').notNull().default(''),
  city: text().notNull().default(''),
  country: text().notNull().default(''),
  lat: doublePrecision(),
  lng: doublePrecision(),
  showPublic: boolean().notNull().default(false),
});
