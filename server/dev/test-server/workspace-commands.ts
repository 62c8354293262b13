import type { Mail } from '../../src/mail/mailer.js';
import { listUsers } from '../../src/modules/users/read-users.js';
import type { User } from '../../src/modules/users/schemas.js';
import { seedSampleWorkspace } from '../sample/workspace.js';
import type { TestWorkspace } from './workspace.js';

export async function seedSampleData({ context, model }: TestWorkspace): Promise<User[]> {
  await seedSampleWorkspace(context, model.url);
  return (await listUsers(context.database)).items;
}

export function listSentMails({ mailer }: TestWorkspace): Mail[] {
  return mailer.sentMails;
}
