import { useMemo, useState, type ReactNode } from 'react';

import { getRoomPermissions } from '../../components/room-permissions';
import type { OverlaidMessage } from '../../sync/messages/message-overlay';
import { isJoinedRoom } from '../../sync/rooms/use-rooms';
import type { Room } from '../../types/rooms';
import { ConversationRun } from '../agents/run/conversation-run';
import { InviteOffer } from './compose/invite-offer';
import { MessageComposer } from './compose/message-composer';
import { MessageFeed } from './feed/message-feed';
import { useFeed } from './feed/use-feed';
import { KeyboardLayout } from './keyboard-layout';
import { ConversationContext, type EditTarget } from './conversation-context';
import { ReadOnlyBar } from './compose/read-only-bar';

interface ConversationProps {
  room: Room;
  /** Shows this message's thread in place of the room's top-level messages. */
  threadParent?: OverlaidMessage;
  /** The message to open at and highlight. It is read once, so a new value needs a new `key`. */
  targetMessageId?: string;
}

/** The feed and the composer of a room or a thread. */
export function Conversation({ room, threadParent, targetMessageId }: ConversationProps): ReactNode {
  const feed = useFeed({ room, threadParent, targetMessageId });
  const [editTarget, setEditTarget] = useState<EditTarget>();

  const { markUnread } = feed;
  const isThread = threadParent !== undefined;
  const isMember = isJoinedRoom(room);
  const canWrite = isMember && !room.archived;
  const canModerate = getRoomPermissions(room).canEdit;
  const contextValue = useMemo(
    () => ({ isThread, isMember, canWrite, canModerate, startEditing: setEditTarget, markUnread }),
    [isThread, isMember, canWrite, canModerate, markUnread],
  );

  const footer = canWrite ? (
    <>
      <ConversationRun roomId={room.id} threadParentId={threadParent?.id ?? null} onAnswer={feed.jumpToLatest} />
      <InviteOffer room={room} messages={feed.messageList.messages} />
      <MessageComposer
        room={room}
        threadParentId={threadParent?.id}
        editTarget={editTarget}
        onStopEditing={() => setEditTarget(undefined)}
        onSend={feed.jumpToLatest}
      />
    </>
  ) : (
    <ReadOnlyBar room={room} />
  );

  return (
    <ConversationContext value={contextValue}>
      <KeyboardLayout footer={footer}>
        <MessageFeed feed={feed} room={room} threadParent={threadParent} />
      </KeyboardLayout>
    </ConversationContext>
  );
}
