import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { previewDefaultRetention } from '../../../api/retention/retention-requests';
import { updateWorkspace } from '../../../api/workspace/workspace-requests';
import { changeRetention } from '../../../components/retention/change-retention';
import { formatRetentionDays } from '../../../components/retention/retention-days';
import type { RoomType } from '../../../types/rooms';
import type { Workspace } from '../../../types/users';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { LastRunRow } from './last-run-row';

const ROWS: { roomType: RoomType; label: string; sheetTitle: string }[] = [
  { roomType: 'channel', label: 'Channels', sheetTitle: 'Keep channel messages' },
  { roomType: 'group', label: 'Groups', sheetTitle: 'Keep group messages' },
  { roomType: 'direct', label: 'Direct', sheetTitle: 'Keep direct messages' },
  { roomType: 'crossTeam', label: 'Cross-team', sheetTitle: 'Keep cross-team messages' },
];

export function RetentionSection({ workspace: { retentionDefaults } }: { workspace: Workspace }): ReactNode {
  const queryClient = useQueryClient();

  function changeDefault(roomType: RoomType, title: string): Promise<void> {
    return changeRetention({
      title,
      currentSetting: { retentionDays: retentionDefaults[roomType], inheritsRetention: false },
      previewRetention: (retentionDays) => previewDefaultRetention(roomType, retentionDays),
      saveSetting: ({ retentionDays }) =>
        updateWorkspace(queryClient, { retentionDefaults: { [roomType]: retentionDays } }),
    });
  }

  return (
    <ListSection
      title="Keep messages"
      footer="Old messages are cleaned up every night. Owners can set another period for their room."
    >
      {ROWS.map(({ roomType, label, sheetTitle }) => (
        <ListRow
          key={roomType}
          title={label}
          value={formatRetentionDays(retentionDefaults[roomType])}
          chevron
          onPress={() => changeDefault(roomType, sheetTitle)}
        />
      ))}
      <LastRunRow />
    </ListSection>
  );
}
