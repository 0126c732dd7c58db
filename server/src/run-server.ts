import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { closeDependencies, type Dependencies } from './dependencies.ts';
import { createHttpServer } from './http/create-http-server.ts';
import { startJobRunner } from './jobs/job-runner.ts';
import { scheduledJobs } from './jobs/scheduled-jobs.ts';

/** Runs until SIGTERM or SIGINT, then finishes the requests and jobs in flight and disconnects. */
export async function runServer(app: Express, dependencies: Dependencies): Promise<void> {
  const { config, logger } = dependencies;
  const server = createHttpServer(app).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  logger.info({ port: (server.address() as AddressInfo).port }, 'Listening');
  const jobRunner = startJobRunner(dependencies, scheduledJobs);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Shutting down');
  // `close` ends only idle connections. A proxy that keeps reusing one would block the exit.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  await Promise.all([server[Symbol.asyncDispose](), jobRunner.stop()]);
  await closeDependencies(dependencies);
}
