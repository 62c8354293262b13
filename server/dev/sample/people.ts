import { createOrResetAdmin } from '../../src/modules/auth/create-admin.js';
import { createInvitation } from '../../src/modules/auth/invitations.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import type { ServerContext } from '../../src/modules/context.js';
import { storePreferences } from '../../src/modules/notifications/preferences.js';
import { createTeam } from '../../src/modules/teams/create-team.js';
import type { Team } from '../../src/modules/teams/schemas.js';
import { insertUser } from '../../src/modules/users/insert-user.js';
import type { User } from '../../src/modules/users/schemas.js';

export const SAMPLE_PASSWORD = 'fernhill-studio';

export const SAMPLE_LOGINS = [
  { email: 'maya@fernhill.example', description: 'Maya Lind, admin' },
  { email: 'jonas@fernhill.example', description: 'Jonas Weber, member' },
  { email: 'priya@fernhill.example', description: 'Priya Nair, member' },
  { email: 'noor@fernhill.example', description: 'Noor Haddad, new member with no rooms' },
];

/** By username. Noor must stay out of every room: that login shows the empty states. */
export type SampleUsers = Record<
  'maya' | 'jonas' | 'priya' | 'tom' | 'amara' | 'lena' | 'kenji' | 'sofia' | 'noor',
  User
>;

export type SampleTeams = Record<'design' | 'engineering' | 'marketing' | 'support', Team>;

export async function seedUsers(context: ServerContext): Promise<SampleUsers> {
  const { user: maya } = await createOrResetAdmin(context, {
    email: 'maya@fernhill.example',
    displayName: 'Maya Lind',
    password: SAMPLE_PASSWORD,
  });

  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const createdAt = context.clock.getCurrentTime();
  const addMember = (username: string, displayName: string) =>
    insertUser(context.database, { email: `${username}@fernhill.example`, displayName, passwordHash, createdAt });

  return {
    maya,
    jonas: await addMember('jonas', 'Jonas Weber'),
    priya: await addMember('priya', 'Priya Nair'),
    tom: await addMember('tom', 'Tom Reyes'),
    amara: await addMember('amara', 'Amara Okafor'),
    lena: await addMember('lena', 'Lena Roth'),
    kenji: await addMember('kenji', 'Kenji Mori'),
    sofia: await addMember('sofia', 'Sofía Duarte'),
    noor: await addMember('noor', 'Noor Haddad'),
  };
}

/** The sample's unread messages are backdated, so they would be mailed within a minute. Later messages still are. */
export async function suppressUnreadMails(
  context: ServerContext,
  users: SampleUsers,
  mailedUntil: Date,
): Promise<void> {
  for (const user of Object.values(users)) await storePreferences(context.database, user.id, { mailedUntil });
}

export async function seedTeams(context: ServerContext, users: SampleUsers): Promise<SampleTeams> {
  const addTeam = (name: string, members: User[]) =>
    createTeam(context, users.maya, { name, memberIds: members.map((member) => member.id) });

  return {
    design: await addTeam('Design', [users.maya, users.priya, users.amara]),
    engineering: await addTeam('Engineering', [users.jonas, users.kenji]),
    marketing: await addTeam('Marketing', [users.lena, users.sofia]),
    support: await addTeam('Support', [users.tom, users.sofia]),
  };
}

export async function seedInvitations(context: ServerContext, users: SampleUsers): Promise<void> {
  await createInvitation(context, users.maya, { email: 'elias@fernhill.example', role: 'member' });
}
