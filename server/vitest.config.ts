import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // A worker with two servers holds 26 of PostgreSQL's 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    // The server keeps no state in modules, so a worker imports it once for all of its test files.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 20 } },
  },
});
