import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { spacing } from '../../../theme/metrics';
import { useConversation } from '../conversation-context';
import { FeedScrollView } from '../keyboard-layout';
import { findSequenceAtRow, type FeedRow } from './feed-rows';
import { JumpToLatestButton } from './jump-to-latest-button';
import { MessageRowView } from './message-row-view';
import { ReadMarkerUpdater } from './read-marker-updater';
import type { Feed } from './use-feed';

// Thresholds are in list heights.
const PAGING_THRESHOLD = 1;
const AUTOSCROLL_THRESHOLD = 0.15;
const JUMP_BUTTON_THRESHOLD = 0.4;
/** Leaves some of the preceding messages visible above the row that the list opens at. */
const INITIAL_ROW_PARAMS = { viewOffset: -120 };

function isFarFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distanceToEnd > layoutMeasurement.height * JUMP_BUTTON_THRESHOLD;
}

function getRowType(row: FeedRow): string {
  return row.type === 'message' ? row.message.senderKind : row.type;
}

/** The virtualized list of a feed. `startContent` is shown above the first message of the conversation. */
export function FeedList({ feed, startContent }: { feed: Feed; startContent: ReactNode }): ReactNode {
  const styles = useStyles();
  const { rows, listRef, initialRowIndex, highlightedMessageId, isMarkedUnread, jumpToLatest } = feed;
  const { roomId, threadParentId, isMember } = feed.source;
  const { hasNewer, loadOlder, loadNewer } = feed.messageList;
  const { isThread } = useConversation();
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const [lastVisibleKey, setLastVisibleKey] = useState<string>();
  const opensAtEnd = initialRowIndex === -1;

  // A list that fits on screen gets no scroll event, so FlashList computes its viewable items from an estimated offset.
  function handleLayoutCommit(): void {
    const list = listRef.current;
    if (list && list.getChildContainerDimensions().height <= list.getWindowSize().height) {
      setLastVisibleKey(rows.at(-1)?.key);
    }
  }

  // Scrolling changes this component's state, and a new `renderItem` would re-render every cell.
  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<FeedRow>) =>
      row.type === 'start' ? (
        <>{startContent}</>
      ) : (
        <MessageRowView row={row} highlightedMessageId={highlightedMessageId} />
      ),
    [highlightedMessageId, startContent],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-feed"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        renderItem={renderRow}
        renderScrollComponent={FeedScrollView}
        contentContainerStyle={styles.content}
        initialScrollIndex={opensAtEnd ? rows.length - 1 : initialRowIndex}
        initialScrollIndexParams={opensAtEnd ? undefined : INITIAL_ROW_PARAMS}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: !isThread,
          // Following the end of a window would page through everything after it.
          autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        onStartReached={loadOlder}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={loadNewer}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onScroll={(event) => setIsScrolledAway(isFarFromEnd(event.nativeEvent))}
        onViewableItemsChanged={({ viewableItems }) => setLastVisibleKey(viewableItems.at(-1)?.key)}
        onCommitLayoutEffect={handleLayoutCommit}
      />
      <View style={[StyleSheet.absoluteFill, styles.edgeFade]} />
      {(isScrolledAway || hasNewer) && <JumpToLatestButton roomId={roomId} onPress={jumpToLatest} />}
      {isMember && !isMarkedUnread && (
        <ReadMarkerUpdater
          roomId={roomId}
          threadParentId={threadParentId}
          visibleSequence={findSequenceAtRow(rows, lastVisibleKey)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  // The typing indicator floats over this padding.
  content: { paddingBottom: spacing.xl },
  // Fades the rows out where they scroll under the header and the composer.
  edgeFade: {
    pointerEvents: 'none',
    boxShadow: `inset 0 14px 8px -8px ${colors.background}, inset 0 -14px 8px -8px ${colors.background}`,
  },
}));
