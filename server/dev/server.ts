import { networkInterfaces } from 'node:os';

import { users } from '../src/db/schema/users.js';
import { exitWithError, stopOnSignal } from '../src/lib/process.js';
import type { Mail } from '../src/mail/mailer.js';
import type { ServerContext } from '../src/modules/context.js';
import { listUsers } from '../src/modules/users/read-users.js';
import { getDevelopmentDatabaseUrl } from './database.js';
import { createFakeMailer } from './fake-mailer.js';
import { startDevelopmentModel } from './fake-model/start-development-model.js';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample/people.js';
import { seedSampleWorkspace } from './sample/workspace.js';
import { startDevelopmentServer } from './start-development-server.js';

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
}

async function printInstructions({ config, database }: ServerContext, modelUrl: string): Promise<void> {
  console.log('\nThe Roomstead server is running.');
  console.log(`  On this computer:  http://localhost:${config.port}`);
  console.log(`  On a phone:        ${config.publicUrl}`);
  console.log(`  Fake model:        ${modelUrl}\n`);

  const { items: existingUsers } = await listUsers(database);
  if (existingUsers.length === 0) {
    console.log('The workspace is empty. To add an admin, run this in server/:');
    console.log('  npm run dev:cli -- create-admin --email <email> --name <name>\n');
  }

  const logins = SAMPLE_LOGINS.filter(({ email }) => existingUsers.some((user) => user.email === email));
  if (logins.length === 0) return;
  const loginLines = logins.map(({ email, description }) => `  ${email.padEnd(26)}${description}\n`);
  console.log(`Test logins (password: ${SAMPLE_PASSWORD})\n${loginLines.join('')}`);
}

try {
  // Also loads server/.env, so it precedes the other reads of process.env.
  const databaseUrl = getDevelopmentDatabaseUrl();
  const publicUrl = `http://${getLanAddress()}:${process.env.PORT || 3000}`;
  const { context, stop } = await startDevelopmentServer(
    { HOST: '0.0.0.0', PUBLIC_URL: publicUrl, ...process.env, DATABASE_URL: databaseUrl },
    { mailer: process.env.SMTP_URL ? undefined : createFakeMailer(printMail) },
  );
  stopOnSignal(stop);

  const modelUrl = await startDevelopmentModel(context.database);
  const isEmpty = (await context.database.$count(users)) === 0;
  if (isEmpty && process.env.SEED_SAMPLE_DATA !== 'false') await seedSampleWorkspace(context, modelUrl);
  await printInstructions(context, modelUrl);
} catch (error) {
  exitWithError(error);
}
