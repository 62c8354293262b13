import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ROOM_TYPES } from '../../../components/room-types';
import { ListSection } from '../../../ui/list-section';
import { SelectableRow } from '../../../ui/selectable-row';
import type { NewRoomValues } from './room-form-schemas';

const OPTIONS: { type: NewRoomValues['type']; description: string }[] = [
  { type: 'channel', description: 'Anyone can read and join' },
  { type: 'group', description: 'Only the people you add' },
  { type: 'crossTeam', description: 'Private to two or more teams' },
];

export function RoomTypeField(): ReactNode {
  const { field } = useController<NewRoomValues, 'type'>({ name: 'type' });
  return (
    <ListSection title="Type" footer="The type can't be changed later.">
      {OPTIONS.map(({ type, description }) => (
        <SelectableRow
          key={type}
          title={ROOM_TYPES[type].label}
          subtitle={description}
          icon={ROOM_TYPES[type].icon}
          tone={ROOM_TYPES[type].tone}
          selected={field.value === type}
          onPress={() => field.onChange(type)}
        />
      ))}
    </ListSection>
  );
}
