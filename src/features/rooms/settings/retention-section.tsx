import { useQuery, useQueryClient } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { previewRoomRetention } from '../../../api/retention/retention-requests';
import { updateRoom } from '../../../api/rooms/room-requests';
import { getWorkspaceQuery } from '../../../api/workspace/workspace-queries';
import { changeRetention } from '../../../components/retention/change-retention';
import { formatRetentionDays } from '../../../components/retention/retention-days';
import { getRoomPermissions } from '../../../components/room-permissions';
import type { Room } from '../../../types/rooms';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';

/** Shows everyone how long the room keeps messages, and lets an owner change it. */
export function RetentionSection({ room }: { room: Room }): ReactNode {
  const queryClient = useQueryClient();
  const workspace = useQuery(getWorkspaceQuery()).data;
  if (!workspace) return null;

  const { canEdit } = getRoomPermissions(room);
  const { inheritsRetention } = room;
  const defaultDays = workspace.retentionDefaults[room.type];
  const retentionDays = inheritsRetention ? defaultDays : room.retentionDays;

  function changeRoomRetention(): Promise<void> {
    return changeRetention({
      title: 'Keep messages',
      currentSetting: { retentionDays, inheritsRetention },
      defaultDays,
      previewRetention: (days) => previewRoomRetention(room.id, days),
      saveSetting: (setting) => updateRoom(queryClient, room.id, setting),
    });
  }

  return (
    <ListSection title="History">
      <ListRow
        icon={Hourglass}
        tone="info"
        title="Keep messages"
        subtitle={inheritsRetention ? 'Workspace default' : 'Set for this room'}
        value={formatRetentionDays(retentionDays)}
        chevron={canEdit}
        onPress={canEdit ? changeRoomRetention : undefined}
      />
    </ListSection>
  );
}
