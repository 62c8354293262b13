import { useQueryClient } from '@tanstack/react-query';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';

import { formatCount } from '../../../lib/format-count';
import { useCurrentUserId } from '../../../store/session-store';
import type { RoomFile } from '../../../types/files';
import type { Room } from '../../../types/rooms';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { changeFileAccess } from '../change-file-access';
import { ACCESS_LABELS, getFilePermissions } from '../file-permissions';

export function AccessSection({ room, file }: { room: Room; file: RoomFile }): ReactNode {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const { canManage } = getFilePermissions(room, file, userId);

  return (
    <ListSection>
      <ListRow
        icon={Shield}
        title="Access"
        subtitle={file.access === 'members' && formatCount(file.allowedUserIds.length, 'person', 'people')}
        value={ACCESS_LABELS[file.access]}
        chevron={canManage}
        onPress={canManage ? () => changeFileAccess(queryClient, { room, file, userId }) : undefined}
      />
    </ListSection>
  );
}
