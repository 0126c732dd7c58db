import { bigint, boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from './columns.ts';

export const organisationRole = pgEnum('organisation_role', ['member', 'admin']);
export const featureRequestCategory = pgEnum('feature_request_category', [
  'profiles',
  'links',
  'analytics',
  'account',
  'other',
]);

/** Membership is not stored: an account belongs to the organisation with its email domain. */
export const organisations = pgTable('organisations', {
  id: createIdColumn(),
  name: text().notNull(),
  domain: text().notNull().unique(),
});

export const accounts = pgTable('accounts', {
  id: createIdColumn(),
  email: text().notNull().unique(),
  organisationRole: organisationRole().notNull().default('member'),
  createdAt: createInstantColumn().notNull(),
  deletionRequestedAt: createInstantColumn(),
});

export const createAccountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const leaderboardPrefs = pgTable('leaderboard_prefs', {
  accountId: createAccountReference().primaryKey(),
  showName: boolean().notNull().default(false),
  showAvatar: boolean().notNull().default(false),
  showBadges: boolean().notNull().default(false),
  showActivity: boolean().notNull().default(false),
});

export const featureRequests = pgTable(
  'feature_requests',
  {
    id: createIdColumn(),
    accountId: createAccountReference(),
    title: text().notNull(),
    details: text().notNull(),
    category: featureRequestCategory().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  /** Null until the first mail to `email` has been accepted by the SMTP server. */
  codeHash: text(),
  failedAttemptCount: integer().notNull().default(0),
  expiresAt: createInstantColumn().notNull(),
  resendAllowedAt: createInstantColumn().notNull(),
});

/** One row per registration of an account on a device; the sessions of its apps share the row. */
export const devices = pgTable(
  'devices',
  {
    id: createIdColumn(),
    accountId: createAccountReference(),
    tokenHash: text().notNull().unique(),
  },
  (table) => [index().on(table.accountId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    accountId: createAccountReference(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    deviceName: text().notNull(),
    appId: text().notNull(),
    lastActiveAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.deviceId)],
);

/** The columns and their order are those that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
