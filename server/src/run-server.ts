import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { closeDependencies, type Dependencies } from './dependencies.ts';

/** Listens until SIGTERM or SIGINT, then finishes the requests in flight and disconnects. */
export async function runServer(app: RequestListener, dependencies: Dependencies): Promise<void> {
  const { config, logger } = dependencies;
  const server = createServer(app).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  logger.info({ port: (server.address() as AddressInfo).port }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Shutting down');
  await server[Symbol.asyncDispose]();
  await closeDependencies(dependencies);
}
