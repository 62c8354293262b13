import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import type { Deployment } from '../../bench/faults/deployment.js';
import { startServerProcess } from '../../bench/server-process.js';
import { startDatabaseProxy } from './database-proxy.js';
import { ALLOW_LOOPBACK_TARGETS } from './integrations.js';
import { createTestEnvironment, type TestServer } from './server.js';

const NODE_ARGUMENTS = ['--import', 'tsx', fileURLToPath(new URL('../../src/server.ts', import.meta.url))];

/** Runs server processes from source until the test ends. They reach this worker's database through a proxy. */
export async function createTestDeployment({ context }: TestServer): Promise<Deployment> {
  const proxy = await startDatabaseProxy();
  const baseEnvironment = createTestEnvironment({
    ...ALLOW_LOOPBACK_TARGETS.environment,
    DATABASE_URL: proxy.url,
    LOG_LEVEL: 'fatal',
  });
  return {
    context,
    restartDatabase: proxy.simulateRestart,
    async startServer(environment) {
      const server = await startServerProcess({ ...baseEnvironment, ...environment }, NODE_ARGUMENTS);
      onTestFinished(server.kill);
      return server;
    },
  };
}
