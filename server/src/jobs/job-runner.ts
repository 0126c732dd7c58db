import { setTimeout } from 'node:timers/promises';
import { PgBoss } from 'pg-boss';
import type { Dependencies } from '../dependencies.ts';
import type { ScheduledJob } from './scheduled-jobs.ts';

export interface JobRunner {
  /** Resolves when the workers are polling, or when `stop` has canceled the start. */
  started: Promise<void>;
  /** Waits for the jobs that are running. */
  stop(): Promise<void>;
}

const START_RETRY_DELAY_MS = 3000;

/** Logs a failure instead of throwing it: pg-boss would store the error's query parameters. */
async function runJob(dependencies: Dependencies, job: ScheduledJob, jobId: string | undefined) {
  try {
    await job.run(dependencies);
    dependencies.logger.info({ jobName: job.name, jobId }, 'Job completed');
  } catch (error) {
    dependencies.logger.error({ error, jobName: job.name, jobId }, 'Job failed');
  }
}

async function startWorkers(boss: PgBoss, dependencies: Dependencies, jobs: ScheduledJob[]) {
  await boss.start();
  for (const { name, cron } of jobs) {
    await boss.createQueue(name);
    await boss.schedule(name, cron, null, { missed: 'once' });
  }
  // `work` runs no query, so a retry of this function never registers a worker twice.
  for (const job of jobs) {
    await boss.work(job.name, ([queuedJob]) => runJob(dependencies, job, queuedJob?.id));
  }
}

/** Starts in the background and retries while PostgreSQL is unreachable. */
export function startJobRunner(dependencies: Dependencies, jobs: ScheduledJob[]): JobRunner {
  const { database, logger } = dependencies;
  const stopController = new AbortController();
  const { signal } = stopController;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  // An 'error' event without a listener would end the process.
  boss.on('error', (error) => logger.warn({ error }, 'Job queue error'));

  async function startWithRetries(): Promise<void> {
    while (!signal.aborted) {
      try {
        await startWorkers(boss, dependencies, jobs);
        logger.info('Job runner started');
        return;
      } catch (error) {
        logger.warn({ error, retryDelayMs: START_RETRY_DELAY_MS }, 'Job runner failed to start');
        // Rejects only on abort, which the loop condition handles.
        await setTimeout(START_RETRY_DELAY_MS, undefined, { signal }).catch(() => undefined);
      }
    }
  }

  const started = startWithRetries();
  return {
    started,
    async stop() {
      stopController.abort();
      await started;
      await boss.stop();
    },
  };
}
