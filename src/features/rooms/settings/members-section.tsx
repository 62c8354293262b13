import { useQuery, useQueryClient } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { getRoomMembersQuery } from '../../../api/rooms/room-queries';
import { addRoomMembers } from '../../../api/rooms/room-requests';
import { getUsersQuery } from '../../../api/users/user-queries';
import { showMemberPicker } from '../../../components/member-picker';
import { QueryState } from '../../../components/query-state';
import { getRoomPermissions } from '../../../components/room-permissions';
import { runAction } from '../../../components/run-action';
import { formatCount } from '../../../lib/format-count';
import type { Room, RoomMember } from '../../../types/rooms';
import type { User } from '../../../types/users';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { ListSkeleton } from '../../../ui/skeleton';
import { MemberRow } from './member-row';

// Few enough that the sections below stay within reach in a large room.
const INITIAL_ROW_COUNT = 4;
const ADDITIONAL_ROW_COUNT = 50;

/** Returns `members` with the owners first, and otherwise in the order of `users`, which is by name. */
function sortMembers(members: RoomMember[], users: User[]): RoomMember[] {
  const memberByUserId = new Map(members.map((member) => [member.userId, member]));
  return users
    .flatMap((user) => memberByUserId.get(user.id) ?? [])
    .sort((first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'));
}

export function MembersSection({ room }: { room: Room }): ReactNode {
  const queryClient = useQueryClient();
  const membersQuery = useQuery(getRoomMembersQuery(room.id));
  const { data: users = [] } = useQuery(getUsersQuery());
  const { canAddMembers, canEdit } = getRoomPermissions(room);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  async function addMembers(): Promise<void> {
    const userIds = await showMemberPicker({
      title: 'Add people',
      confirmLabel: 'Add to room',
      excludedIds: membersQuery.data?.map((member) => member.userId),
      note: room.type === 'channel' ? undefined : "People you add will see this room's history.",
    });
    if (!userIds) return;
    await runAction(() => addRoomMembers(queryClient, room.id, userIds), {
      successMessage: `Added ${formatCount(userIds.length, 'person', 'people')}`,
    });
  }

  return (
    <QueryState query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {(members) => (
        <ListSection
          title={formatCount(members.length, 'member')}
          action={canAddMembers ? { label: 'Add', 'aria-label': 'Add people', onPress: addMembers } : undefined}
        >
          {sortMembers(members, users)
            .slice(0, rowCount)
            .map((member) => (
              <MemberRow key={member.userId} room={room} member={member} canEdit={canEdit} />
            ))}
          {members.length > rowCount && (
            <ListRow
              icon={ChevronDown}
              title="Show more members"
              onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
            />
          )}
        </ListSection>
      )}
    </QueryState>
  );
}
