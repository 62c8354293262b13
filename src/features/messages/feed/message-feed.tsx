import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../../../components/query-state';
import type { OverlaidMessage } from '../../../sync/messages/message-overlay';
import type { Room } from '../../../types/rooms';
import { FeedList } from './feed-list';
import { FeedSkeleton } from './feed-skeleton';
import { EmptyRoom, RoomIntroduction, ThreadParent } from './feed-start';
import { PagingStatus } from './paging-status';
import { TypingIndicator } from './typing-indicator';
import type { Feed } from './use-feed';

interface MessageFeedProps {
  feed: Feed;
  room: Room;
  threadParent?: OverlaidMessage;
}

/** A conversation's messages, or the state that they are in. */
export function MessageFeed({ feed, room, threadParent }: MessageFeedProps): ReactNode {
  const { query, messages, pendingMessages } = feed.messageList;
  const { data, error, isPaused, refetch } = query;
  // What the device holds stays on screen when the history cannot be loaded.
  const hasLocalContent = threadParent !== undefined || pendingMessages.length > 0;
  const isLoaded = data !== undefined;
  const isListVisible = isLoaded || (hasLocalContent && (isPaused || error !== null));
  // A new element would re-render every cell of the list.
  const startContent = useMemo(
    () => (threadParent ? <ThreadParent message={threadParent} /> : isLoaded && <RoomIntroduction room={room} />),
    [isLoaded, room, threadParent],
  );

  return (
    <View style={styles.feed}>
      <QueryState
        query={{ data: isListVisible ? feed : undefined, error, isPaused, refetch }}
        skeleton={<FeedSkeleton />}
        notFoundTitle="This message no longer exists"
      >
        {() =>
          messages.length > 0 || hasLocalContent ? (
            <>
              <FeedList key={feed.listKey} feed={feed} startContent={startContent} />
              <PagingStatus messageList={feed.messageList} />
            </>
          ) : (
            <EmptyRoom />
          )
        }
      </QueryState>
      <TypingIndicator roomId={room.id} threadParentId={threadParent?.id ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
});
