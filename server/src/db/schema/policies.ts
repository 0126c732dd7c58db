import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.ts';

/** One row per published version; `id` is 'terms', 'privacy' or 'content'. */
export const policies = pgTable(
  'policies',
  {
    id: text().notNull(),
    version: text().notNull(),
    title: text().notNull(),
    /** Markdown. */
    body: text().notNull(),
    publishedAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.version] })],
);
