import { Command } from 'commander';

import { createOrResetAdmin } from '../modules/auth/create-admin.js';
import { newPasswordSchema } from '../modules/auth/schemas.js';
import { displayNameSchema, emailSchema } from '../modules/users/schemas.js';
import { parseValue } from './parse-value.js';
import { promptForPassword, readPasswordFromStdin } from './read-password.js';
import { withServerContext } from './with-context.js';

interface CreateAdminOptions {
  email: string;
  name: string;
  passwordStdin?: boolean;
}

export const createAdminCommand = new Command('create-admin')
  .description('create an admin, or make an existing user an active admin with a new password')
  .requiredOption('--email <email>', 'email address to sign in with')
  .requiredOption('--name <name>', 'display name of a new admin')
  .option('--password-stdin', 'read the password from standard input instead of prompting')
  .action(async (options: CreateAdminOptions, command: Command) => {
    const email = parseValue(command, '--email', emailSchema, options.email);
    const displayName = parseValue(command, '--name', displayNameSchema, options.name);
    const passwordInput = options.passwordStdin ? await readPasswordFromStdin() : await promptForPassword(command);
    const password = parseValue(command, 'password', newPasswordSchema, passwordInput);

    const input = { email, displayName, password };
    const { isCreated } = await withServerContext((context) => createOrResetAdmin(context, input));
    console.log(isCreated ? `Created admin ${email}` : `Reset the password of admin ${email}`);
  });
