import { Command } from 'commander';

import { revokeAllSessions } from '../modules/auth/revoke-credentials.js';
import { withServerContext } from './with-context.js';

export const revokeSessionsCommand = new Command('revoke-sessions')
  .description('sign every user out on every device')
  .action(async () => {
    const sessionCount = await withServerContext(revokeAllSessions);
    console.log(`Sessions revoked: ${sessionCount}`);
  });
