import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';

import { getPinnedMessagesQuery } from '../../../api/messages/collection-queries';
import { canWriteInRoom } from '../../../components/room-permissions';
import { SettingsHeader } from '../../../components/settings-header';
import { useRoomTitle } from '../../../components/use-room-title';
import { useRoom } from '../../../sync/rooms/use-rooms';
import type { Message } from '../../../types/messages';
import { Screen } from '../../../ui/screen';
import { setPinnedWithUndo } from '../actions/message-actions';
import { MessageCollection } from './message-collection';

export function PinnedScreen(): ReactNode {
  const queryClient = useQueryClient();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const { data: room } = useRoom(roomId);
  const roomTitle = useRoomTitle(room);
  const canUnpin = canWriteInRoom(room);
  const getUnpinAction = ({ id }: Message) => ({
    icon: PinOff,
    label: 'Unpin from room',
    onPress: () => setPinnedWithUndo(queryClient, id, false),
  });

  return (
    <Screen header={<SettingsHeader title="Pinned messages" subtitle={roomTitle} />}>
      <MessageCollection
        queryDefinition={getPinnedMessagesQuery(roomId)}
        emptyState={{
          icon: Pin,
          title: 'Nothing pinned yet',
          description: 'Press and hold a message, then choose Pin to room. Everyone here sees it.',
          action: { label: 'Go to the chat', onPress: () => router.dismissTo(`/rooms/${roomId}`) },
        }}
        notFoundTitle="This room was deleted"
        getRemoveAction={canUnpin ? getUnpinAction : undefined}
      />
    </Screen>
  );
}
