import {
  bigserial,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { createAccountReference } from './accounts.ts';
import { createIdColumn, createInstantColumn } from './columns.ts';
import { images } from './media.ts';

export const profileType = pgEnum('profile_type', [
  'individual',
  'creator',
  'freelancer',
  'business',
]);
export const profileStatus = pgEnum('profile_status', ['draft', 'live']);
export const profileTheme = pgEnum('profile_theme', ['light', 'dark', 'brand']);
export const buttonShape = pgEnum('button_shape', ['rounded', 'square', 'pill']);

export const categories = pgTable('categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  parentId: text().references((): AnyPgColumn => categories.id),
});

export const profiles = pgTable(
  'profiles',
  {
    id: createIdColumn(),
    ownerId: createAccountReference(),
    handle: text().notNull().unique(),
    type: profileType().notNull(),
    categoryId: text()
      .notNull()
      .references(() => categories.id),
    displayName: text().notNull().default(''),
    tagline: text().notNull().default(''),
    logoImageId: uuid().references((): AnyPgColumn => images.id, { onDelete: 'set null' }),
    bio: text().notNull().default(''),
    bioVersion: integer().notNull().default(0),
    status: profileStatus().notNull().default('draft'),
    theme: profileTheme().notNull().default('light'),
    accent: text().notNull().default('#1C44C4'),
    buttonShape: buttonShape().notNull().default('rounded'),
    suspendedAt: createInstantColumn(),
    /** Triggers assign a new, globally unique value on every write to the profile or its content. */
    contentVersion: bigserial({ mode: 'number' }),
    createdAt: createInstantColumn().notNull(),
    updatedAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.logoImageId)],
);

/** Stays taken after its suspended profile is deleted or renamed, so it cannot be recreated. */
export const suspendedHandles = pgTable(
  'suspended_handles',
  { handle: text().primaryKey(), accountId: createAccountReference() },
  (table) => [index().on(table.accountId)],
);

export const createProfileReference = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const bioRevisions = pgTable(
  'bio_revisions',
  {
    profileId: createProfileReference(),
    bioVersion: integer().notNull(),
    bio: text().notNull(),
    deviceName: text().notNull(),
    savedAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.bioVersion] })],
);
