import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { getErrorMessage } from '../../../api/error-messages';
import { deleteRoom } from '../../../api/rooms/room-requests';
import { getRoomPermissions } from '../../../components/room-permissions';
import type { Room } from '../../../types/rooms';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showPromptDialog } from '../../../ui/prompt-dialog';
import { showToast } from '../../../ui/toast';
import { setRoomArchived } from '../set-room-archived';
import { useLeaveRoom } from './use-leave-room';

const ONLY_MEMBER_NOTE =
  "You can't leave while you're the only member. Add someone first, or archive or delete the room.";

async function promptToDeleteRoom(queryClient: QueryClient, { id, name }: Room): Promise<void> {
  const typedName = await showPromptDialog({
    title: `Delete “${name}”?`,
    message: "Its messages, tasks and files will be deleted for everyone. This can't be undone.",
    confirmLabel: 'Delete',
    destructive: true,
    field: { label: "Type the room's name to confirm", autoCapitalize: 'none', autoCorrect: false },
    schema: z
      .string()
      .trim()
      .normalize()
      .toLowerCase()
      .refine((text) => text === name?.toLowerCase(), "That isn't the room's name"),
    submission: { submit: () => deleteRoom(queryClient, id), getErrorMessage },
  });
  if (typedName === undefined) return;
  router.dismissTo('/');
  showToast(`Deleted “${name}”`);
}

export function LifecycleSection({ room }: { room: Room }): ReactNode {
  const queryClient = useQueryClient();
  const { canLeave, canManage } = getRoomPermissions(room);
  const leaveRoom = useLeaveRoom(room);
  const isOnlyMember = room.memberCount === 1;
  if (!canLeave && !canManage) return null;

  return (
    <ListSection footer={isOnlyMember ? ONLY_MEMBER_NOTE : undefined}>
      {canLeave && <ListRow icon={LogOut} title="Leave room" disabled={isOnlyMember} onPress={leaveRoom} />}
      {canManage && (
        <>
          <ListRow
            icon={room.archived ? ArchiveRestore : Archive}
            title={room.archived ? 'Restore room' : 'Archive room'}
            onPress={() => setRoomArchived(queryClient, room, !room.archived)}
          />
          <ListRow icon={Trash} title="Delete room" destructive onPress={() => promptToDeleteRoom(queryClient, room)} />
        </>
      )}
    </ListSection>
  );
}
