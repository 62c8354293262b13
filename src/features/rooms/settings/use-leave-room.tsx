import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getRoomMembersQuery } from '../../../api/rooms/room-queries';
import { leaveRoom } from '../../../api/rooms/room-requests';
import { getUsersQuery } from '../../../api/users/user-queries';
import { runAction } from '../../../components/run-action';
import { UserAvatar } from '../../../components/user-avatar';
import { useCurrentUserId } from '../../../store/session-store';
import type { Room } from '../../../types/rooms';
import type { User } from '../../../types/users';
import type { DialogOptions } from '../../../ui/dialog';
import { showOptionSheet } from '../../../ui/option-sheet';

function pickSuccessor(candidates: User[]): Promise<User | undefined> {
  return showOptionSheet({
    title: 'Choose a new owner',
    footer: "You're the only owner, so someone has to take over before you leave.",
    options: candidates.map((user) => ({
      value: user,
      label: user.displayName,
      leading: <UserAvatar userId={user.id} size={34} />,
    })),
  });
}

function createConfirmation(room: Room, successor?: User): DialogOptions {
  const consequence =
    room.type === 'channel'
      ? 'You can still read it in Browse channels.'
      : "You won't see it again unless an owner adds you.";
  return {
    title: `Leave “${room.name}”?`,
    message: successor ? `${successor.displayName} becomes its owner. ${consequence}` : consequence,
    confirmLabel: 'Leave',
  };
}

/** Returns the action that leaves `room`. It asks the last owner for a successor, and everyone for confirmation. */
export function useLeaveRoom(room: Room): () => Promise<void> {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUserId();
  const { data: members = [] } = useQuery(getRoomMembersQuery(room.id));
  const { data: users = [] } = useQuery(getUsersQuery());

  return async () => {
    const roleByUserId = new Map(members.map((member) => [member.userId, member.role]));
    const otherUsers = users.filter(({ id, active }) => active && id !== currentUserId && roleByUserId.has(id));
    const isLastOwner =
      roleByUserId.get(currentUserId) === 'owner' && otherUsers.every(({ id }) => roleByUserId.get(id) !== 'owner');
    const needsSuccessor = isLastOwner && otherUsers.length > 0;

    const successor = needsSuccessor ? await pickSuccessor(otherUsers) : undefined;
    if (needsSuccessor && !successor) return;

    const hasLeft = await runAction(() => leaveRoom(queryClient, room.id, successor?.id), {
      confirmation: createConfirmation(room, successor),
      successMessage: `You left “${room.name}”`,
    });
    if (hasLeft) router.dismissTo('/');
  };
}
