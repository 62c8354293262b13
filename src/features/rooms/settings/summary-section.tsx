import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoomIcon } from '../../../components/room-icon';
import { ROOM_TYPES } from '../../../components/room-types';
import { useRoomName } from '../../../components/use-room-name';
import { spacing } from '../../../theme/metrics';
import type { Room } from '../../../types/rooms';
import { Banner } from '../../../ui/banner';
import { Text } from '../../../ui/text';

export function SummarySection({ room }: { room: Room }): ReactNode {
  const name = useRoomName(room);
  return (
    <>
      <View style={styles.summary}>
        <RoomIcon room={room} size={64} />
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {name}
        </Text>
        <Text variant="subhead" color="textTertiary" align="center">
          {[ROOM_TYPES[room.type].label, room.topic].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {room.archived && <Banner tone="neutral" icon={Archive} message="Archived: read-only and still searchable." />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xxs },
  name: { marginTop: spacing.xs },
});
