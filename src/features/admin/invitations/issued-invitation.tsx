import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { runAction } from '../../../components/run-action';
import type { IssuedInvitation } from '../../../types/accounts';
import { showActionSheet } from '../../../ui/action-sheet';
import { TextButton } from '../../../ui/button';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { showUndeliveredInvitationDialog } from './undelivered-invitation-dialog';

/** Shows how to deliver an invitation without mail. That of an imported account has no `url` or `code` to share. */
export function showDeliveryOptions({ email, url, code }: IssuedInvitation): void {
  if (!url || !code) {
    void showUndeliveredInvitationDialog(email);
    return;
  }
  void showActionSheet({
    title: `Invitation for ${email}`,
    groups: [
      [
        { label: 'Share link', icon: ShareIcon, onPress: () => runAction(() => Share.share({ message: url })) },
        { label: 'Copy link', icon: Link, onPress: () => copyToClipboard(url, 'Link copied') },
        { label: 'Copy code', description: code, icon: Copy, onPress: () => copyToClipboard(code, 'Code copied') },
      ],
    ],
  });
}

export function IssuedInvitationRow({ invitation }: { invitation: IssuedInvitation }): ReactNode {
  const { email, url, isMailed } = invitation;
  if (!url && !isMailed) {
    return (
      <ListRow
        leading={<IconTile icon={MailWarning} tone="warning" />}
        title={email}
        subtitle="Not emailed. Ask whoever runs your server."
        chevron
        onPress={() => showUndeliveredInvitationDialog(email)}
      />
    );
  }
  return (
    <ListRow
      leading={isMailed ? <IconTile icon={MailCheck} tone="success" /> : <IconTile icon={Link} tone="warning" />}
      title={email}
      subtitle={isMailed ? 'Email sent' : 'Not emailed. Share the link.'}
      control={
        url !== null && (
          <TextButton
            label="Share"
            aria-label={`Share invitation for ${email}`}
            onPress={() => showDeliveryOptions(invitation)}
          />
        )
      }
    />
  );
}
