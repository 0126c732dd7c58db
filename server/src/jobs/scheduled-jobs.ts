import { lt } from 'drizzle-orm';
import { visitorSalts } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';
import { purgeAccounts } from '../modules/accounts/deletion.ts';
import { deleteExpiredSessions } from '../modules/auth/sessions.ts';
import { deleteExpiredCodes } from '../modules/auth/sign-in-records.ts';

export interface ScheduledJob {
  name: string;
  /** Evaluated in UTC. */
  cron: string;
  /** Must process everything that is due, since a failed run is retried only by the next one. */
  run(dependencies: Dependencies): Promise<void>;
}

export async function deleteExpiredSalts({ database, clock }: Dependencies): Promise<void> {
  const currentDay = clock.now().toISOString().slice(0, 10);
  await database.delete(visitorSalts).where(lt(visitorSalts.day, currentDay));
}

export const scheduledJobs: ScheduledJob[] = [
  { name: 'purge-accounts', cron: '*/15 * * * *', run: purgeAccounts },
  { name: 'delete-expired-codes', cron: '*/15 * * * *', run: deleteExpiredCodes },
  { name: 'delete-expired-salts', cron: '1 * * * *', run: deleteExpiredSalts },
  { name: 'delete-expired-sessions', cron: '30 * * * *', run: deleteExpiredSessions },
];
