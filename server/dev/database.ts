import { existsSync } from 'node:fs';

import pg from 'pg';

import { ConfigError } from '../src/config.js';
import { withClient } from '../src/db/connection.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/roomstead_dev';
const ENVIRONMENT_FILE = new URL('../.env', import.meta.url);

/** Returns `DATABASE_URL` from the environment, from `server/.env`, or the development default. */
export function getDevelopmentDatabaseUrl(): string {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of another database in the same cluster. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount) return;
    // template1 has the cluster's default encoding, which is SQL_ASCII on a host without a locale.
    await client
      .query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`)
      .catch((error: Error) => {
        const advice = 'Set DATABASE_URL to a role that has the CREATEDB privilege.';
        throw new ConfigError(`Cannot create database "${databaseName}": ${error.message}.\n${advice}`, {
          cause: error,
        });
      });
  });
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a unique name, so that concurrent test and benchmark runs can share a cluster. */
export async function createTemporaryDatabase(namePrefix: string): Promise<TemporaryDatabase> {
  const databaseName = `${namePrefix}_${crypto.randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await withClient(replaceDatabaseName(url, 'postgres'), (client) =>
        client.query(`DROP DATABASE ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`),
      );
    },
  };
}
