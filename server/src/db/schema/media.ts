import { customType, index, pgTable, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { createIdColumn } from './columns.ts';
import { profiles } from './profiles.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Immutable WebP images: a replacement is a new row, so `/media/:id` can be cached forever. */
export const images = pgTable(
  'images',
  {
    id: createIdColumn(),
    profileId: uuid()
      .notNull()
      .references((): AnyPgColumn => profiles.id, { onDelete: 'cascade' }),
    content: bytea().notNull(),
  },
  (table) => [index().on(table.profileId)],
);
