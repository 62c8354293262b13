import { writeFile } from 'node:fs/promises';

import { buildApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { createServerContext } from '../src/create-context.js';
// Registers the RealtimeEvent component, which no HTTP route refers to.
import '../src/modules/events.js';
import { openApiPlugin } from '../src/plugins/openapi.js';

// The context is never started, so these values only have to pass validation.
const config = loadConfig({
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'http://localhost',
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
});

const app = await buildApp(createServerContext(config), [openApiPlugin]);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
