import { PgBoss } from 'pg-boss';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../test/test-server.ts';
import { waitUntil } from '../test/wait.ts';
import { startJobRunner } from './job-runner.ts';

const server = await startTestServer();
const secondServer = await startTestServer({ DATABASE_URL: server.config.DATABASE_URL });
// PostgreSQL lets only a session in another database disable connections.
const controlServer = await startTestServer();
const databaseName = new URL(server.config.DATABASE_URL).pathname.slice(1);

const waitForLog = (message) => waitUntil(() => expect(server.logLines.join()).toContain(message));

// 29 February, so that only `enqueueJob` runs the job.
const createJob = (name) => ({ name, cron: '0 0 29 2 *', run: vi.fn(async () => {}) });

function startRunner(testServer, job) {
  const runner = startJobRunner(testServer, [job]);
  onTestFinished(runner.stop);
  return runner;
}

async function useQueueClient(callback) {
  const boss = new PgBoss({
    connectionString: server.config.DATABASE_URL,
    supervise: false,
    schedule: false,
  });
  await boss.start();
  return callback(boss).finally(() => boss.stop());
}

const enqueueJob = ({ name }) => useQueueClient((boss) => boss.send(name));

async function setDatabaseAvailable(isAvailable) {
  const pool = controlServer.database.$client;
  await pool.query(`alter database ${databaseName} allow_connections ${isAvailable}`);
  if (isAvailable) return;
  await pool.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);
}

test('two runners register one schedule', async () => {
  const job = createJob('scheduled');

  await Promise.all([startRunner(server, job).started, startRunner(secondServer, job).started]);

  const schedules = await useQueueClient((boss) => boss.getSchedules(job.name));
  expect(schedules).toMatchObject([{ cron: job.cron, timezone: 'UTC' }]);
});

test('two runners run a job once', async () => {
  const job = createJob('shared');
  const runners = [startRunner(server, job), startRunner(secondServer, job)];
  await Promise.all(runners.map(({ started }) => started));

  await enqueueJob(job);
  await waitUntil(() => expect(job.run).toHaveBeenCalled());
  await Promise.all(runners.map(({ stop }) => stop()));

  expect(job.run).toHaveBeenCalledOnce();
});

test('a failed job is logged', async () => {
  const job = createJob('failing');
  job.run.mockRejectedValue(new Error('Disk full'));
  await startRunner(server, job).started;

  await enqueueJob(job);

  await waitForLog('"jobName":"failing"');
});

test('jobs resume after a database outage', async () => {
  const job = createJob('resumed');
  await startRunner(server, job).started;
  await setDatabaseAvailable(false);
  await waitForLog('Job queue error');

  await setDatabaseAvailable(true);
  await enqueueJob(job);

  await waitUntil(() => expect(job.run).toHaveBeenCalledOnce());
});

test('a runner started during an outage runs jobs after it', async () => {
  const job = createJob('delayed');
  await setDatabaseAvailable(false);
  const runner = startRunner(server, job);
  await waitForLog('Job runner failed to start');

  await setDatabaseAvailable(true);
  await runner.started;
  await enqueueJob(job);

  await waitUntil(() => expect(job.run).toHaveBeenCalledOnce());
});

test('a runner stops during an outage', async () => {
  const runner = startRunner(server, createJob('stopped'));
  await runner.started;
  await setDatabaseAvailable(false);
  onTestFinished(() => setDatabaseAvailable(true));

  await expect(runner.stop()).resolves.toBeUndefined();
});

test('stop lets the running job complete', async () => {
  const job = createJob('running');
  const completion = Promise.withResolvers();
  job.run.mockReturnValue(completion.promise);
  const runner = startRunner(server, job);
  await runner.started;
  const jobId = await enqueueJob(job);
  await waitUntil(() => expect(job.run).toHaveBeenCalled());

  const stopped = runner.stop();
  const runningJobs = await useQueueClient((boss) => boss.findJobs(job.name, { id: jobId }));
  completion.resolve();
  await stopped;

  expect(runningJobs).toMatchObject([{ state: 'active' }]);
  expect(await useQueueClient((boss) => boss.findJobs(job.name, { id: jobId }))).toMatchObject([
    { state: 'completed' },
  ]);
});
