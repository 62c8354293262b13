import type { QueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';

import { updateFile, type FileChanges } from '../../api/files/file-requests';
import { getRoomMembersQuery } from '../../api/rooms/room-queries';
import { showMemberPicker } from '../../components/member-picker';
import { runAction } from '../../components/run-action';
import { showErrorToast } from '../../components/show-error-toast';
import type { FileAccess, FileEntry } from '../../types/files';
import type { Room } from '../../types/rooms';
import { showOptionSheet, type SheetOption } from '../../ui/option-sheet';
import { ACCESS_LABELS, isRoomOwner } from './file-permissions';

interface AccessChange {
  room: Room;
  file: FileEntry;
  userId: string;
}

const ACCESS_OPTIONS: SheetOption<FileAccess>[] = [
  { value: 'room', label: ACCESS_LABELS.room, description: 'Everyone who can see this room', icon: Users },
  { value: 'members', label: ACCESS_LABELS.members, description: 'You and the people you choose', icon: UserCheck },
  { value: 'owners', label: ACCESS_LABELS.owners, description: "This room's owners", icon: Lock },
];

async function pickAllowedUsers(
  queryClient: QueryClient,
  { room, file, userId }: AccessChange,
): Promise<FileChanges | undefined> {
  const members = await queryClient
    .query({ ...getRoomMembersQuery(room.id), networkMode: 'always' })
    .catch(showErrorToast);
  if (!members) return undefined;
  const candidateIds = members.map((member) => member.userId);
  const allowedIds = file.isLocked ? [] : file.allowedUserIds;
  const selectedIds = await showMemberPicker({
    title: ACCESS_LABELS.members,
    confirmLabel: 'Save',
    candidateIds,
    initialIds: candidateIds.filter((id) => id === userId || allowedIds.includes(id)),
    note: 'You always keep access yourself.',
  });
  return selectedIds && { access: 'members', allowedUserIds: [userId, ...selectedIds] };
}

/** Asks who may open the file, and saves the answer. */
export async function changeFileAccess(queryClient: QueryClient, change: AccessChange): Promise<void> {
  const { room, file } = change;
  const access = await showOptionSheet({
    title: 'Who can open this file?',
    // A direct room has no owners.
    options: ACCESS_OPTIONS.filter(({ value }) => value !== 'owners' || room.type !== 'direct'),
    selectedValue: file.access,
    footer: 'This applies to every version. Others in the room see only its name.',
  });
  if (!access || (access === file.access && access !== 'members')) return;
  const changes = access === 'members' ? await pickAllowedUsers(queryClient, change) : { access };
  if (!changes) return;

  const losesOwnAccess = access === 'owners' && !isRoomOwner(room);
  const accessLossConfirmation = {
    title: `Limit ${file.name} to owners?`,
    message: "You aren't an owner, so you won't be able to open it or change this back.",
    confirmLabel: 'Limit',
  };
  const previousAccess = !file.isLocked &&
    !losesOwnAccess && { access: file.access, allowedUserIds: file.allowedUserIds };
  await runAction(() => updateFile(queryClient, file, changes), {
    confirmation: losesOwnAccess ? accessLossConfirmation : undefined,
    successMessage: 'Access changed',
    undo: previousAccess ? () => updateFile(queryClient, file, previousAccess) : undefined,
  });
}
