import { useQueryClient } from '@tanstack/react-query';
import Crown from 'lucide-react-native/icons/crown';
import UserIcon from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';

import { removeRoomMember, setMemberRole } from '../../../api/rooms/room-requests';
import { useUser } from '../../../api/users/user-queries';
import { runAction } from '../../../components/run-action';
import { UserAvatar } from '../../../components/user-avatar';
import { showUserCard } from '../../../components/user-card';
import { useCurrentUserId } from '../../../store/session-store';
import type { Room, RoomMember, RoomRole } from '../../../types/rooms';
import { showActionSheet } from '../../../ui/action-sheet';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';

interface MemberRowProps {
  room: Room;
  member: RoomMember;
  canEdit: boolean;
}

export function MemberRow({ room, member: { userId, role }, canEdit }: MemberRowProps): ReactNode {
  const queryClient = useQueryClient();
  const name = useUser(userId)?.displayName ?? '';
  const isCurrentUser = useCurrentUserId() === userId;
  const isOwner = role === 'owner';
  const hasRoles = room.type !== 'direct';

  const saveRole = (newRole: RoomRole) => setMemberRole(queryClient, room.id, userId, newRole);
  const restoreMember = () => saveRole(role);

  function toggleRole(): void {
    void runAction(() => saveRole(isOwner ? 'member' : 'owner'), {
      successMessage: `${name} is ${isOwner ? 'no longer' : 'now'} an owner`,
      // A user who gave up their own role may no longer change roles.
      undo: isCurrentUser ? undefined : restoreMember,
    });
  }

  function removeMember(): void {
    void runAction(() => removeRoomMember(queryClient, room.id, userId), {
      successMessage: `Removed ${name}`,
      undo: restoreMember,
    });
  }

  function showMemberActions(): void {
    void showActionSheet({
      title: name,
      groups: [
        [
          { label: 'View profile', icon: UserIcon, onPress: () => showUserCard(userId) },
          { label: isOwner ? 'Change to member' : 'Make owner', icon: Crown, onPress: toggleRole },
        ],
        [!isCurrentUser && { label: 'Remove from room', icon: UserMinus, destructive: true, onPress: removeMember }],
      ],
    });
  }

  return (
    <ListRow
      title={isCurrentUser ? `${name} (you)` : name}
      leading={<UserAvatar userId={userId} size={34} />}
      value={hasRoles && !isOwner ? 'Member' : undefined}
      trailing={hasRoles && isOwner && <Badge label="Owner" tone="primary" />}
      chevron
      onPress={canEdit ? showMemberActions : () => showUserCard(userId)}
    />
  );
}
