import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    globalSetup: ['./src/test/global-setup.ts'],
    // A test file opens up to about 25 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
