import { access, constants, mkdir } from 'node:fs/promises';

import type { FastifyInstance, FastifyPluginAsync } from 'fastify';

import { buildApp } from './app.js';
import { ConfigError, type Config } from './config.js';
import { startServerContext, stopServerContext } from './create-context.js';
import { startJobRunner } from './jobs/runner.js';
import type { ServerContext } from './modules/context.js';
import { createJobHandlers } from './modules/jobs.js';

export interface RunningServer {
  /** The listening address, with the actual port if `PORT` is 0. */
  url: string;
  context: ServerContext;
  /** Lets running requests and jobs finish, then closes every connection. */
  stop(): Promise<void>;
}

function startListening(app: FastifyInstance, { host, port }: Config): Promise<string> {
  return app.listen({ host, port }).catch((error: Error) => {
    throw new ConfigError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`, { cause: error });
  });
}

/** Reports an unusable directory now instead of at the first upload, and lets a backup precede that upload. */
async function createStorageDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new ConfigError(`Cannot write to STORAGE_DIRECTORY ${directory}: ${String(error)}`, { cause: error });
  }
}

/** Runs jobs and serves requests on a `context` that the caller starts and stops. */
export async function startServing(
  context: ServerContext,
  entryPlugins?: FastifyPluginAsync[],
): Promise<RunningServer> {
  const app = await buildApp(context, entryPlugins);
  const url = await startListening(app, context.config);
  const handlers = createJobHandlers(context);
  const jobRunners = [
    handlers.filter((handler) => !handler.isLongRunning),
    handlers.filter((handler) => handler.isLongRunning),
  ].map((poolHandlers) => startJobRunner(context, poolHandlers));

  return {
    url,
    context,
    async stop() {
      await Promise.all([app.close(), ...jobRunners.map((runner) => runner.stop())]);
    },
  };
}

/** Migrates the database, then runs jobs and serves requests. */
export async function startServer(context: ServerContext, entryPlugins?: FastifyPluginAsync[]): Promise<RunningServer> {
  const { storage } = context.config;
  if (storage.kind === 'disk') await createStorageDirectory(storage.directory);
  await startServerContext(context);
  const server = await startServing(context, entryPlugins);

  return {
    ...server,
    async stop() {
      await server.stop();
      await stopServerContext(context);
    },
  };
}
