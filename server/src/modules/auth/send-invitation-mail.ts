import { renderMail } from '../../mail/render-mail.js';
import type { Actor, ServerContext } from '../context.js';
import { getUser } from '../users/read-users.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { INVITATION_LIFETIME_DAYS } from './issue-invitation.js';

/** Returns whether the mail was sent. It is not a job, so that the admin learns of a failure at once. */
export async function sendInvitationMail(
  context: ServerContext,
  actor: Actor,
  invitation: { id: string; email: string; code: string; url: string },
): Promise<boolean> {
  // An account that was imported without an address has one in the reserved `.invalid` domain.
  if (!context.mailer || invitation.email.endsWith('.invalid')) return false;

  const workspace = await getWorkspace(context);
  const inviter = await getUser(context.database, actor.id);
  const mail = renderMail({
    to: invitation.email,
    subject: `${inviter.displayName} invited you to ${workspace.name}`,
    workspaceName: workspace.name,
    heading: `Join ${workspace.name}`,
    paragraphs: [
      `${inviter.displayName} invited you to the place where your team keeps its conversations, tasks and files.`,
      'Open this email on a phone that has the Roomstead app.',
    ],
    button: { label: 'Accept invitation', url: invitation.url },
    manualEntry: {
      instruction: 'Or connect to the server in the app and choose “I have an invitation”.',
      fields: [
        { label: 'Server address', value: workspace.serverUrl },
        { label: 'Invitation code', value: invitation.code },
      ],
    },
    footer: `This invitation works once, for the next ${INVITATION_LIFETIME_DAYS} days. If you weren't expecting it, you can ignore it.`,
  });

  try {
    await context.mailer.sendMail(mail);
    return true;
  } catch (error) {
    context.logger.warn({ err: error, invitationId: invitation.id }, 'Failed to send the invitation mail');
    return false;
  }
}
