import { hashPassword } from '../../src/modules/auth/passwords.js';
import type { NewUser } from '../../src/modules/users/insert-user.js';
import { runDueJobs } from './jobs.js';
import type { TestServer } from './server.js';
import { createAdmin, createUser, type TestUser } from './users.js';

export const PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(PASSWORD);

export function createUserWithPassword(server: TestServer, fields: Partial<NewUser> = {}) {
  return createUser(server, { passwordHash, ...fields });
}

export function logIn(server: TestServer, email: string, password = PASSWORD) {
  return server.anonymous.post('/auth/login', { email, password });
}

export async function createInvitationFixture(server: TestServer, fields: { email?: string; role?: string } = {}) {
  const admin = await createAdmin(server, { displayName: 'Maya Lind' });
  const response = await admin.post('/invitations', { email: 'kit@work.test', ...fields });
  return { admin, invitation: response.json() };
}

export function acceptInvitation(server: TestServer, code: string, fields: object = {}) {
  return server.anonymous.post('/auth/invitations/accept', { code, displayName: 'Kit', password: PASSWORD, ...fields });
}

/** Requests a magic link and returns the link and code from the mail. */
export async function requestMagicLink(server: TestServer, email: string) {
  await server.anonymous.post('/auth/magic', { email });
  await runDueJobs(server);
  const { text } = server.mailer.sentMails.at(-1);
  return { url: new URL(text.match(/https:\S+/)[0]), code: text.match(/Sign-in code: (\d+)/)[1] };
}

export function verifyMagicCode(server: TestServer, email: string, code: string) {
  return server.anonymous.post('/auth/magic/verify', { email, code });
}

export async function listAuditEvents(admin: TestUser) {
  return (await admin.get('/audit-events')).json().items;
}
