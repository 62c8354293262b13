import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/offline-banner';
import { QueryState } from '../../components/query-state';
import { useRoomTitle } from '../../components/use-room-title';
import { getMessageRoute } from '../../lib/message-links';
import type { OverlaidMessage } from '../../sync/messages/message-overlay';
import { useMessage } from '../../sync/messages/use-messages';
import { useRoom } from '../../sync/rooms/use-rooms';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SummariseButton } from '../agents/summarise-button';
import { Conversation } from './conversation';
import { FeedSkeleton } from './feed/feed-skeleton';
import { formatReplyCount } from './message/format-reply-count';

export function ThreadScreen(): ReactNode {
  const { parentId, messageId } = useLocalSearchParams<{ parentId: string; messageId?: string }>();
  const parentQuery = useMessage(parentId);

  return (
    <Screen header={parentQuery.data ? <ThreadHeader parent={parentQuery.data} /> : <Header title="Thread" />}>
      <OfflineBanner />
      <QueryState query={parentQuery} skeleton={<FeedSkeleton />} notFoundTitle="This thread no longer exists">
        {(parent) => <Thread key={`${parentId}/${messageId}`} parent={parent} targetMessageId={messageId} />}
      </QueryState>
    </Screen>
  );
}

function ThreadHeader({ parent }: { parent: OverlaidMessage }): ReactNode {
  const roomTitle = useRoomTitle(useRoom(parent.roomId).data);

  return (
    <Header
      title="Thread"
      subtitle={roomTitle && `${roomTitle} · ${formatReplyCount(parent.replyCount)}`}
      trailing={<SummariseButton threadParent={parent} />}
      titleAction={{ label: 'Show in room', onPress: () => router.dismissTo(getMessageRoute(parent)) }}
    />
  );
}

function Thread({ parent, targetMessageId }: { parent: OverlaidMessage; targetMessageId?: string }): ReactNode {
  const roomQuery = useRoom(parent.roomId);

  return (
    <QueryState query={roomQuery} skeleton={<FeedSkeleton />} notFoundTitle="This room was deleted">
      {(room) => <Conversation room={room} threadParent={parent} targetMessageId={targetMessageId} />}
    </QueryState>
  );
}
