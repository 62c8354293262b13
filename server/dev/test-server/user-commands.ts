import { insertSession } from '../../src/modules/auth/insert-session.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { insertUser, type NewUser } from '../../src/modules/users/insert-user.js';
import type { User } from '../../src/modules/users/schemas.js';
import type { TestWorkspace } from './workspace.js';

interface CreateUserInput extends Pick<NewUser, 'claimed' | 'displayName' | 'email' | 'role' | 'username'> {
  password?: string;
}

export async function createUser({ context }: TestWorkspace, { password, ...fields }: CreateUserInput): Promise<User> {
  const passwordHash = password && (await hashPassword(password));
  return insertUser(context.database, { ...fields, passwordHash, createdAt: context.clock.getCurrentTime() });
}

/** Returns the new session's token. */
export async function createSession({ context }: TestWorkspace, { userId }: { userId: string }): Promise<string> {
  const createdAt = context.clock.getCurrentTime();
  const { token } = await insertSession(context.database, { userId, signInMethod: 'password', createdAt });
  return token;
}
