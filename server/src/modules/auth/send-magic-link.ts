import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { magicCodes } from '../../db/schema/sign-in.js';
import { users } from '../../db/schema/users.js';
import { defineJob, enqueueJob } from '../../jobs/queue.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/clock.js';
import { ConflictError } from '../../lib/errors.js';
import { idSchema } from '../../lib/schemas.js';
import { renderMail } from '../../mail/render-mail.js';
import type { ServerContext } from '../context.js';
import { getUser } from '../users/read-users.js';
import { createMagicLinkUrl } from '../workspace/link-urls.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { countAccountAttempt } from './account-attempts.js';
import { generateMagicCode, hashMagicCode } from './codes.js';

const CODE_LIFETIME_MINUTES = 15;

export const sendMagicLinkJob = defineJob({
  name: 'send_magic_link',
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: 4,
});

/** Only enqueues the mail, so that neither SMTP's latency nor its errors reveal whether `email` has an account. */
export async function requestMagicLink(context: ServerContext, email: string): Promise<void> {
  if (!context.mailer) throw new ConflictError('mail_not_configured', 'Magic links require SMTP_URL to be set');
  await countAccountAttempt(context, 'magicLink', email);

  const [user] = await context.database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), eq(users.active, true), eq(users.claimed, true)));
  if (user) await enqueueJob(context.database, sendMagicLinkJob, { userId: user.id }, { key: user.id });
}

async function issueMagicCode({ database, config, clock }: ServerContext, userId: string): Promise<string> {
  const code = generateMagicCode();
  const values = {
    codeHash: hashMagicCode(config.encryptionKey, code),
    guessCount: 0,
    expiresAt: addMilliseconds(clock.getCurrentTime(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(magicCodes)
    .values({ userId, ...values })
    .onConflictDoUpdate({ target: magicCodes.userId, set: values });
  return code;
}

/** The code is generated in the job, so that it is never stored in the queue. */
export async function sendMagicLink(context: ServerContext, userId: string): Promise<void> {
  const user = await getUser(context.database, userId);
  if (!user.active || !context.mailer) return;

  const workspace = await getWorkspace(context);
  const code = await issueMagicCode(context, userId);
  const mail = renderMail({
    to: user.email,
    subject: `Sign in to ${workspace.name}`,
    workspaceName: workspace.name,
    heading: 'Your sign-in link',
    paragraphs: [`Open it on your phone to sign in. It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`],
    button: { label: 'Sign in', url: createMagicLinkUrl(context.config, user.email, code) },
    manualEntry: { instruction: 'Or type this code in the app.', fields: [{ label: 'Sign-in code', value: code }] },
    footer: "If you didn't ask to sign in, you can ignore this email. Never share the link or the code.",
  });
  await context.mailer.sendMail(mail);
}
