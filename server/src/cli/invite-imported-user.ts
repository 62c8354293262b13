import { Command } from 'commander';

import { inviteImportedUser } from '../modules/auth/invite-imported-user.js';
import { emailSchema } from '../modules/users/schemas.js';
import { parseValue } from './parse-value.js';
import { withServerContext } from './with-context.js';

export const inviteImportedUserCommand = new Command('invite-imported-user')
  .description('print a new invitation link for an account that import-slack created')
  .requiredOption('--email <email>', 'email address of the imported account')
  .action(async (options: { email: string }, command: Command) => {
    const email = parseValue(command, '--email', emailSchema, options.email);
    const url = await withServerContext((context) => inviteImportedUser(context, email));
    if (!url) command.error(`error: --email: ${email} has no imported account that is active and unclaimed`);
    console.log(url);
  });
