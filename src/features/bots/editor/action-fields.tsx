import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';

import { useCurrentUser } from '../../../api/users/user-queries';
import { canManageAutomations } from '../../../components/automations/automation-source';
import { RoomPicker } from '../../../components/automations/room-picker';
import { useVisibleRooms } from '../../../components/automations/use-visible-rooms';
import { PRIORITY_BADGES, PRIORITY_ORDER } from '../../../components/task-priorities';
import type { Room } from '../../../types/rooms';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showOptionSheet } from '../../../ui/option-sheet';
import { SwitchRow } from '../../../ui/switch';
import { FieldMessage } from '../../../ui/text-field';
import type { ActionFieldProps } from './action-field-props';
import { AgentFields } from './agent-fields';
import { ApprovalFields } from './approval-fields';
import { TemplateField } from './template-field';
import { UserPickerRow } from './user-picker-row';

export function ActionFields({ action, ...props }: ActionFieldProps): ReactNode {
  switch (action.kind) {
    case 'postMessage':
      return <PostMessageFields action={action} {...props} />;
    case 'routeToRoom':
      return <RouteFields action={action} {...props} />;
    case 'createTask':
      return <CreateTaskFields action={action} {...props} />;
    case 'requestApproval':
      return <ApprovalFields action={action} {...props} />;
    case 'runAgent':
      return <AgentFields action={action} {...props} />;
  }
}

function PostMessageFields({ action, precedingSteps, getError, onChange }: ActionFieldProps<'postMessage'>): ReactNode {
  const hasSourceMessage = ['messageMatched', 'webhookReceived'].includes(precedingSteps.trigger.kind);
  return (
    <>
      <TemplateField
        label="Message"
        multiline
        template={action.text}
        precedingSteps={precedingSteps}
        error={getError('text')}
        onChangeTemplate={(text) => onChange({ ...action, text })}
      />
      {hasSourceMessage && (
        <ListSection>
          <SwitchRow
            icon={Reply}
            title="Reply in thread"
            value={action.inThread === true}
            onValueChange={(inThread) => onChange({ ...action, inThread })}
          />
        </ListSection>
      )}
    </>
  );
}

function RouteFields({
  action,
  getError,
  onChange,
  roomIds,
  onChangeRooms,
}: ActionFieldProps<'routeToRoom'>): ReactNode {
  const user = useCurrentUser();
  const rooms = useVisibleRooms().filter((room) => !room.archived);
  const [initialRoomIds] = useState(roomIds);

  function selectRoom(room: Room): void {
    onChange({ ...action, roomId: room.id });
    const addsRoom = !initialRoomIds.includes(room.id) && canManageAutomations(room, user, 'bot');
    onChangeRooms(addsRoom ? [...initialRoomIds, room.id] : initialRoomIds);
  }

  return (
    <>
      <RoomPicker role="radio" rooms={rooms} selectedIds={[action.roomId]} onSelect={selectRoom} />
      <FieldMessage
        error={getError('kind') ?? getError('roomId')}
        hint="The bot has to be in that room too. The copy names its author and the room it came from."
      />
    </>
  );
}

function CreateTaskFields({ action, precedingSteps, getError, onChange }: ActionFieldProps<'createTask'>): ReactNode {
  const selectedValue = action.priority ?? 'medium';

  async function pickPriority(): Promise<void> {
    const options = PRIORITY_ORDER.map((value) => ({ value, icon: Flag, ...PRIORITY_BADGES[value] }));
    const priority = await showOptionSheet({ title: 'Priority', options, selectedValue });
    if (priority) onChange({ ...action, priority });
  }

  return (
    <>
      <TemplateField
        label="Title"
        template={action.title}
        precedingSteps={precedingSteps}
        error={getError('title')}
        onChangeTemplate={(title) => onChange({ ...action, title })}
      />
      <ListSection>
        <UserPickerRow
          title="Assignees"
          conjunction="and"
          userIds={action.assigneeIds ?? []}
          error={getError('assigneeIds')}
          onChange={(assigneeIds) => onChange({ ...action, assigneeIds })}
        />
        <ListRow
          icon={Flag}
          title="Priority"
          trailing={<Badge {...PRIORITY_BADGES[selectedValue]} />}
          chevron
          onPress={pickPriority}
        />
      </ListSection>
    </>
  );
}
