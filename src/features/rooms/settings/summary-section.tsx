import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { RoomIcon } from '../../../components/room-icon';
import { ROOM_TYPES } from '../../../components/room-types';
import { useRoomName } from '../../../components/use-room-name';
import type { Room } from '../../../types/rooms';
import { Banner } from '../../../ui/banner';
import { EntityHeading } from '../../../ui/entity-heading';

export function SummarySection({ room }: { room: Room }): ReactNode {
  const name = useRoomName(room);
  return (
    <>
      <EntityHeading
        image={<RoomIcon room={room} size={64} />}
        title={name}
        subtitle={[ROOM_TYPES[room.type].label, room.topic].filter(Boolean).join(' · ')}
      />
      {room.archived && <Banner tone="neutral" icon={Archive} message="Archived: read-only and still searchable." />}
    </>
  );
}
