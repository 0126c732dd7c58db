import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import supertest from 'supertest';
import { expect } from 'vitest';
import { API_BASE_PATH } from '../http/api-router.ts';
import { startTestServer, testEnvironment } from './test-server.ts';
import { waitUntil } from './wait.ts';

/** A test server whose accounts and sessions are valid for processes that use the system clock. */
export async function startFixtureServer() {
  const server = await startTestServer();
  server.clock.setTime(new Date());
  return server;
}

/** Runs src/main.ts on loopback. Declare it with `await using`, which kills it. */
export async function spawnServer(databaseUrl: string, environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, '../main.ts')], {
    env: {
      ...testEnvironment,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      ...environment,
    },
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const waitForLog = (text: string) => waitUntil(() => expect(output).toContain(text));

  /** Resolves to the exit code, which is null after SIGKILL. */
  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  await waitForLog('"Listening"').catch(async (error: unknown) => {
    await stop('SIGKILL');
    throw error;
  });
  const origin = `http://127.0.0.1:${/"port":(\d+)/.exec(output)?.[1]}`;
  const createApiClient = () => supertest.agent(origin + API_BASE_PATH);
  return {
    origin,
    site: supertest(origin),
    api: createApiClient(),
    createSessionClient: (token: string) => createApiClient().auth(token, { type: 'bearer' }),
    getOutput: () => output,
    waitForLog,
    stop,
    [Symbol.asyncDispose]: async () => void (await stop('SIGKILL')),
  };
}
