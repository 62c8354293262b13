import { and, eq } from 'drizzle-orm';

import { users } from '../../db/schema/users.js';
import { MAX_NAME_LENGTH, truncateText } from '../../lib/text.js';
import type { ServerContext } from '../context.js';
import { findDefaultUsername, insertUser } from '../users/insert-user.js';
import { serializeUser } from '../users/read-users.js';
import { emailSchema, type User } from '../users/schemas.js';
import type { ImportReport } from './report.js';
import type { SlackUser } from './schemas.js';

function getDisplayName({ id, name, real_name, profile }: SlackUser): string {
  const displayName = [profile?.real_name, real_name, profile?.display_name, name].find((value) => value?.trim());
  return truncateText(displayName?.trim() ?? `Slack user ${id}`, MAX_NAME_LENGTH);
}

/** The reserved `.invalid` domain receives no mail. The address is stable, so a repeated import finds the account. */
function createPlaceholderEmail(slackId: string): string {
  return `${slackId.toLowerCase()}@slack.invalid`;
}

/** Maps Slack's user ids to accounts. A bot gets no account; its messages carry its name. */
export class UserDirectory {
  readonly #usersBySlackId = new Map<string, User>();
  // Slackbot is in no export's user list.
  readonly #botNamesBySlackId = new Map([['USLACKBOT', 'Slackbot']]);
  readonly #context: ServerContext;
  readonly #report: ImportReport;

  constructor(context: ServerContext, report: ImportReport) {
    this.#context = context;
    this.#report = report;
  }

  findUser(slackId = ''): User | undefined {
    return this.#usersBySlackId.get(slackId);
  }

  findBotName(slackId = ''): string | undefined {
    return this.#botNamesBySlackId.get(slackId);
  }

  /** Matches `slackUser` to an account by email, or creates an unclaimed one. Does nothing for a known id. */
  async importUser(slackUser: SlackUser): Promise<void> {
    const { id } = slackUser;
    if (this.findUser(id) || this.findBotName(id)) return;
    if (slackUser.is_bot) this.#botNamesBySlackId.set(id, getDisplayName(slackUser));
    else this.#usersBySlackId.set(id, await this.findOrInsertAccount(slackUser));
  }

  /** Gives someone whom `users.json` lacks, such as a guest from another organisation, a deactivated account. */
  importUnlistedUser(slackId: string, profile?: SlackUser['profile']): Promise<void> {
    return this.importUser({ id: slackId, profile, deleted: true });
  }

  async #findAccount(email: string, placeholderEmail: string): Promise<User | undefined> {
    const { database } = this.#context;
    const [row] = await database.select().from(users).where(eq(users.email, email));
    if (row) return serializeUser(row);

    // This export has an address that an earlier one lacked.
    const [updatedRow] = await database
      .update(users)
      .set({ email })
      .where(and(eq(users.email, placeholderEmail), eq(users.claimed, false)))
      .returning();
    return updatedRow && serializeUser(updatedRow);
  }

  async findOrInsertAccount(slackUser: SlackUser): Promise<User> {
    const { database, clock, realtime } = this.#context;
    const placeholderEmail = createPlaceholderEmail(slackUser.id);
    const email = emailSchema.catch(placeholderEmail).parse(slackUser.profile?.email);
    const existingUser = await this.#findAccount(email, placeholderEmail);
    this.#report.addCount(existingUser ? 'matchedUsers' : 'createdUsers');
    if (existingUser) return existingUser;

    const displayName = getDisplayName(slackUser);
    const active = !slackUser.deleted;
    if (active && email === placeholderEmail) {
      this.#report.warnings.push(`${displayName} has no email address in users.json and was given ${email}`);
    }
    // The Slack handle is preferred, so that people keep their `@name`.
    const username = await findDefaultUsername(database, slackUser.name || email);
    const createdAt = clock.getCurrentTime();
    const user = await insertUser(database, { email, displayName, username, active, claimed: false, createdAt });
    realtime.publishToWorkspace({ type: 'user.changed', data: { userId: user.id } });
    return user;
  }
}
