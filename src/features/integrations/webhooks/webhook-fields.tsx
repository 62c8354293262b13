import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useVisibleRooms } from '../../../components/automations/use-visible-rooms';
import { RoomIcon } from '../../../components/room-icon';
import { toggleItem } from '../../../lib/toggle-item';
import { spacing } from '../../../theme/metrics';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { SelectableRow } from '../../../ui/selectable-row';
import { FieldMessage } from '../../../ui/text-field';
import { pickRoom } from '../pick-room';
import { EVENT_GROUPS, EVENT_TYPES } from './event-types';
import type { WebhookFormValues } from './webhook-form-schema';

interface FieldProps {
  control: Control<WebhookFormValues>;
}

export function RoomField({ control }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'roomId' });
  const room = useVisibleRooms().find(({ id }) => id === field.value);

  async function changeRoom(): Promise<void> {
    const selectedRoom = await pickRoom({ kind: 'webhook', selectedIds: room && [room.id] });
    if (selectedRoom) field.onChange(selectedRoom.id);
  }

  return (
    <View style={styles.field}>
      <ListSection>
        <ListRow
          leading={room ? <RoomIcon room={room} size={30} /> : <IconTile icon={Hash} tone="neutral" size={30} />}
          title="Room"
          value={room?.name ?? 'Choose'}
          chevron
          onPress={changeRoom}
        />
      </ListSection>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

export function EventsField({ control }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'events' });
  return EVENT_GROUPS.map(({ title, eventTypes }, index) => (
    <View key={title} style={styles.field}>
      <ListSection title={title}>
        {eventTypes.map((eventType) => (
          <SelectableRow
            key={eventType}
            role="checkbox"
            {...EVENT_TYPES[eventType]}
            selected={field.value.includes(eventType)}
            onPress={() => field.onChange(toggleItem(field.value, eventType).sort())}
          />
        ))}
      </ListSection>
      {/* The later groups are off screen. */}
      {index === 0 && <FieldMessage error={fieldState.error?.message} />}
    </View>
  ));
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
