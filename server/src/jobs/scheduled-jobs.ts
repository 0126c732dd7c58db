import type { Dependencies } from '../dependencies.ts';
import { purgeAccounts } from '../modules/accounts/deletion.ts';
import { deleteExpiredSessions } from '../modules/auth/sessions.ts';
import { deleteExpiredCodes } from '../modules/auth/sign-in-records.ts';
import { deleteExpiredSalts } from '../modules/tracking/salts.ts';

export interface ScheduledJob {
  name: string;
  /** Evaluated in UTC. */
  cron: string;
  /** Must process everything that is due, since a failed run is retried only by the next one. */
  run(dependencies: Dependencies): Promise<void>;
}

export const scheduledJobs: ScheduledJob[] = [
  { name: 'purge-accounts', cron: '*/15 * * * *', run: purgeAccounts },
  { name: 'delete-expired-codes', cron: '*/15 * * * *', run: deleteExpiredCodes },
  { name: 'delete-expired-salts', cron: '1 * * * *', run: deleteExpiredSalts },
  { name: 'delete-expired-sessions', cron: '30 * * * *', run: deleteExpiredSessions },
];
