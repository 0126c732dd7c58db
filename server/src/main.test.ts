import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer, testEnvironment } from './test/test-server.ts';

const { config } = await startTestServer();

test.each([
  ['a reachable', config.DATABASE_URL, 'Job runner started'],
  ['a missing', `${config.DATABASE_URL}_missing`, 'Job runner failed to start'],
])(
  'with %s database, SIGTERM exits with code 0',
  async (_description, DATABASE_URL, expectedLog) => {
    const child = spawn(process.execPath, [path.join(import.meta.dirname, 'main.ts')], {
      env: { ...testEnvironment, DATABASE_URL, HOST: '127.0.0.1', PORT: '0' },
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    await vi.waitFor(() => expect(output).toContain(expectedLog), { timeout: 50_000 });

    child.kill('SIGTERM');

    const [exitCode] = await once(child, 'exit');
    expect(exitCode).toBe(0);
  },
);
