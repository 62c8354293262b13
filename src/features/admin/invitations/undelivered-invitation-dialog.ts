import { showConfirmDialog } from '../../../ui/confirm-dialog';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';

function getRemedyMessage(email: string): string {
  return email.endsWith('@slack.invalid')
    ? 'Slack had no email address for them. Ask whoever runs your server to send them a link.'
    : 'Ask whoever runs your server to send them a link, or to fix email so that you can invite them again.';
}

/** For an imported account's invitation that was not mailed, whose URL only the operator can obtain. */
export async function showUndeliveredInvitationDialog(email: string): Promise<void> {
  const isConfirmed = await showConfirmDialog({
    title: "Couldn't email this invitation",
    message: `It opens this person's private Slack messages, so admins don't get the link.\n\n${getRemedyMessage(email)}`,
    confirmLabel: 'Copy request',
    cancelLabel: 'Close',
  });
  if (!isConfirmed) return;
  await copyToClipboard(
    `Please run this Roomstead command and send the link only to that person: invite-imported-user --email ${email}`,
    'Request copied',
  );
}
