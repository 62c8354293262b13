import { useQueryClient } from '@tanstack/react-query';
import { isPast } from 'date-fns/isPast';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { resendInvitation, revokeInvitation } from '../../../api/invitations/invitation-requests';
import { runAction } from '../../../components/run-action';
import { formatRelativeTime } from '../../../lib/format-date';
import type { Invitation } from '../../../types/accounts';
import { showActionSheet, type SheetAction } from '../../../ui/action-sheet';
import { Badge } from '../../../ui/badge';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { showToast } from '../../../ui/toast';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { showDeliveryOptions } from './issued-invitation';

export function InvitationRow({ invitation: { id, email, role, expiresAt } }: { invitation: Invitation }): ReactNode {
  const queryClient = useQueryClient();
  const isNarrow = useIsNarrow();
  const isExpired = isPast(expiresAt);

  async function reissueInvitation(): Promise<void> {
    const issuedInvitation = await resendInvitation(queryClient, id);
    const shareAction = { label: 'Share', onPress: () => showDeliveryOptions(issuedInvitation) };
    if (issuedInvitation.isMailed) showToast('Invitation sent again', issuedInvitation.url ? shareAction : undefined);
    else showDeliveryOptions(issuedInvitation);
  }

  const resendAction: SheetAction = {
    label: 'Resend',
    description: 'Makes a new link; the old one stops working',
    icon: Send,
    onPress: () => runAction(reissueInvitation),
  };
  const revokeAction: SheetAction = {
    label: 'Revoke',
    icon: MailX,
    destructive: true,
    onPress: () =>
      runAction(() => revokeInvitation(queryClient, id), {
        confirmation: {
          title: 'Revoke this invitation?',
          message: `The link and code for ${email} stop working.`,
          confirmLabel: 'Revoke',
        },
        successMessage: 'Invitation revoked',
      }),
  };

  return (
    <ListRow
      leading={<IconTile icon={Mail} tone={isExpired ? 'neutral' : 'pink'} />}
      title={email}
      subtitle={`${isExpired ? 'Expired' : 'Expires'} ${formatRelativeTime(expiresAt)}`}
      numberOfLines={1}
      trailing={role === 'admin' && <Badge label="Admin" tone="primary" />}
      chevron={!isNarrow}
      onPress={() => showActionSheet({ title: email, groups: [[resendAction], [revokeAction]] })}
    />
  );
}
