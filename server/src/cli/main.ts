import { program } from 'commander';

import { exitWithError } from '../lib/process.js';
import { SERVER_VERSION } from '../lib/version.js';
import { createAdminCommand } from './create-admin.js';
import { importSlackCommand } from './import-slack.js';
import { inviteImportedUserCommand } from './invite-imported-user.js';
import { revokeSessionsCommand } from './revoke-sessions.js';
import { runRetentionCommand } from './run-retention.js';

await program
  .name('roomstead')
  .description("Operator commands. They read the server's environment variables.")
  .version(SERVER_VERSION)
  .addCommand(createAdminCommand)
  .addCommand(revokeSessionsCommand)
  .addCommand(runRetentionCommand)
  .addCommand(importSlackCommand)
  .addCommand(inviteImportedUserCommand)
  .parseAsync()
  .catch(exitWithError);
