import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getRoomMembersQuery } from '../../../api/rooms/room-queries';
import { getUsersQuery } from '../../../api/users/user-queries';
import { useCurrentUserId } from '../../../store/session-store';
import { getRoomEntry } from '../../../sync/rooms/use-room-entries';
import type { Message } from '../../../types/messages';
import type { Room } from '../../../types/rooms';
import type { User } from '../../../types/users';

/** Returns the non-members whom the user has mentioned since opening the conversation or dismissing the offer. */
export function useInviteOffer(room: Room, messages: Message[]): { invitees: User[]; dismissOffer: () => void } {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUserId();
  const { data: users = [] } = useQuery(getUsersQuery());
  const { data: members } = useQuery(getRoomMembersQuery(room.id));
  const [dismissedSequence, setDismissedSequence] = useState(
    () => getRoomEntry(queryClient, room.id)?.lastSequence ?? 0,
  );

  const recentMessages = messages.filter(
    ({ senderId, sequence, updatedSequence, editedAt }) =>
      senderId === currentUserId && (editedAt ? updatedSequence : sequence) > dismissedSequence,
  );
  const inviteeIds = recentMessages
    .flatMap((message) => message.mentions)
    .filter((userId) => members?.every((member) => member.userId !== userId));

  return {
    invitees: users.filter((user) => user.active && inviteeIds.includes(user.id)),
    dismissOffer: () => setDismissedSequence(Math.max(...recentMessages.map((message) => message.updatedSequence))),
  };
}
