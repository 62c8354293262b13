import { useQueryClient } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

import { createInvitations } from '../../../api/invitations/invitation-requests';
import { revokeUserSessions, updateUser } from '../../../api/users/user-requests';
import { runAction } from '../../../components/run-action';
import { showErrorToast } from '../../../components/show-error-toast';
import { UserAvatar } from '../../../components/user-avatar';
import { useCurrentUserId } from '../../../store/session-store';
import type { User } from '../../../types/users';
import { showActionSheet, type SheetAction } from '../../../ui/action-sheet';
import { EntityHeading } from '../../../ui/entity-heading';
import { showToast } from '../../../ui/toast';
import { showUndeliveredInvitationDialog } from '../invitations/undelivered-invitation-dialog';

export function useUserActions(user: User): { showUserActions: () => void } {
  const queryClient = useQueryClient();
  const isCurrentUser = useCurrentUserId() === user.id;
  const name = user.displayName;
  const setRole = (role: User['role']) => updateUser(queryClient, user.id, { role });
  const setActive = (active: boolean) => updateUser(queryClient, user.id, { active });

  async function inviteUser(): Promise<void> {
    const { invitations, failures } = await createInvitations(queryClient, [user.email], user.role);
    const [invitation] = invitations;
    if (!invitation) showErrorToast(failures[0]?.error);
    else if (invitation.isMailed) showToast(`Invitation sent to ${user.email}`);
    else await showUndeliveredInvitationDialog(user.email);
  }

  const inviteAction: SheetAction = {
    label: 'Invite',
    description: 'They join with their Slack history',
    icon: Mail,
    onPress: inviteUser,
  };
  const promoteAction: SheetAction = {
    label: 'Make admin',
    description: 'Manages people and settings',
    icon: ShieldCheck,
    onPress: () =>
      runAction(() => setRole('admin'), { successMessage: `${name} is now an admin`, undo: () => setRole('member') }),
  };
  const demoteAction: SheetAction = {
    label: 'Make member',
    icon: ShieldOff,
    onPress: () =>
      runAction(() => setRole('member'), { successMessage: `${name} is now a member`, undo: () => setRole('admin') }),
  };
  // A former admin has no right to undo, so this one asks first.
  const selfDemoteAction: SheetAction = {
    ...demoteAction,
    onPress: () =>
      runAction(() => setRole('member'), {
        confirmation: {
          title: 'Give up your admin role?',
          message: 'Only another admin can give it back.',
          confirmLabel: 'Give up role',
        },
      }),
  };
  const signOutAction: SheetAction = {
    label: 'Sign out everywhere',
    icon: LogOut,
    onPress: () =>
      runAction(() => revokeUserSessions(user.id), {
        confirmation: {
          title: `Sign out ${name} everywhere?`,
          message: 'They can sign in again on each device.',
          confirmLabel: 'Sign out',
        },
        successMessage: `${name} is signed out everywhere`,
      }),
  };
  const deactivateAction: SheetAction = {
    label: 'Deactivate',
    icon: UserX,
    destructive: true,
    onPress: () =>
      runAction(() => setActive(false), {
        confirmation: {
          title: `Deactivate ${name}?`,
          message: "They're signed out at once and can't sign in. Their messages, tasks and files stay.",
          confirmLabel: 'Deactivate',
        },
        successMessage: `${name} is deactivated`,
      }),
  };
  const reactivateAction: SheetAction = {
    label: 'Reactivate',
    icon: UserCheck,
    onPress: () =>
      runAction(() => setActive(true), { successMessage: `${name} can sign in again`, undo: () => setActive(false) }),
  };

  function getActionGroups(): SheetAction[][] {
    if (!user.active) return [[reactivateAction]];
    if (!user.claimed) return [[inviteAction], [deactivateAction]];
    if (isCurrentUser) return [[selfDemoteAction]];
    return [[user.role === 'admin' ? demoteAction : promoteAction, signOutAction], [deactivateAction]];
  }

  return {
    showUserActions: () =>
      showActionSheet({
        groups: getActionGroups(),
        renderHeader: () => (
          <EntityHeading
            image={<UserAvatar userId={user.id} size={64} />}
            title={name}
            subtitle={`@${user.username} · ${user.email}`}
          />
        ),
      }),
  };
}
