import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '../../../api/users/user-queries';
import { canManageAutomations } from '../../../components/automations/automation-source';
import { RoomPicker } from '../../../components/automations/room-picker';
import { useVisibleRooms } from '../../../components/automations/use-visible-rooms';
import { toggleItem } from '../../../lib/toggle-item';
import { Button } from '../../../ui/button';
import { Footnote } from '../../../ui/footnote';
import { showSheet } from '../../../ui/show-sheet';
import type { BotFormApi } from './bot-form-schema';

export function showRoomsEditor(form: BotFormApi): Promise<void> {
  return showSheet<void>({ title: 'Rooms', renderContent: (close) => <RoomsEditor form={form} onDone={close} /> });
}

function RoomsEditor({ form, onDone }: { form: BotFormApi; onDone: () => void }): ReactNode {
  const user = useCurrentUser();
  const roomIds = useWatch({ control: form.control, name: 'roomIds' });
  const rooms = useVisibleRooms().filter((room) => canManageAutomations(room, user, 'bot'));
  return (
    <>
      <RoomPicker
        role="checkbox"
        rooms={rooms}
        selectedIds={roomIds}
        onSelect={(room) => form.setValue('roomIds', toggleItem(roomIds, room.id), { shouldDirty: true })}
      />
      <Footnote text="Only its owners can add a bot to a private room." />
      <Button label="Done" onPress={() => onDone()} />
    </>
  );
}
