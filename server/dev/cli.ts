import { getDevelopmentDatabaseUrl } from './database.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';

process.env.DATABASE_URL = getDevelopmentDatabaseUrl();
for (const [name, value] of Object.entries(DEVELOPMENT_ENVIRONMENT)) process.env[name] ||= value;

await import('../src/cli/main.js');
