import type { Config } from './config.ts';
import { connectDatabase, type Database } from './db/database.ts';
import { systemClock, type Clock } from './lib/clock.ts';
import { createDbIpGeoLocator, type GeoLocator } from './lib/geo-locator.ts';
import { createLogger, type Logger } from './lib/logger.ts';
import { createSmtpMailer, type Mailer } from './lib/mailer.ts';

export interface Dependencies {
  config: Config;
  database: Database;
  /** A separate small pool, so that slow analytics queries cannot occupy the connections of pages. */
  reportingDatabase: Database;
  mailer: Mailer;
  clock: Clock;
  geoLocator: GeoLocator;
  logger: Logger;
}

type ReplaceableDependencies = Omit<Dependencies, 'config' | 'database' | 'reportingDatabase'>;

/** Builds the production dependencies. The dev entry and the tests pass `replacements`. */
export function createDependencies(
  config: Config,
  replacements: Partial<ReplaceableDependencies> = {},
): Dependencies {
  const logger = replacements.logger ?? createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: connectDatabase(config.DATABASE_URL, logger),
    reportingDatabase: connectDatabase(config.DATABASE_URL, logger, {
      max: 4,
      // Longer than the statement timeout of analytics, which also stops the query in PostgreSQL.
      checkoutTimeoutMs: 20_000,
    }),
    mailer: replacements.mailer ?? createSmtpMailer(config),
    clock: replacements.clock ?? systemClock,
    geoLocator: replacements.geoLocator ?? createDbIpGeoLocator(),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.database.$client.end();
  await dependencies.reportingDatabase.$client.end();
}
