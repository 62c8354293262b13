import { readFileSync } from 'node:fs';

const manifest: { version: string } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

export const SERVER_VERSION = manifest.version;

/** Incremented when the app starts to depend on a new route or field; the app refuses a server with a lower value. */
export const API_VERSION = 1;
