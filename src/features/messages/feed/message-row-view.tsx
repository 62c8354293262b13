import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { formatDateWithWeekday } from '../../../lib/format-date';
import { createStyles } from '../../../theme/create-styles';
import { spacing } from '../../../theme/metrics';
import { Divider } from '../../../ui/divider';
import { MessageItem } from '../message/message-item';
import { PendingMessageItem } from '../message/pending-message-item';
import type { MessageRow } from './feed-rows';

interface MessageRowViewProps {
  row: MessageRow;
  highlightedMessageId: string | undefined;
}

/** Compares `row` by its fields, because `buildFeedRows` creates every row anew. */
function arePropsEqual(previous: MessageRowViewProps, next: MessageRowViewProps): boolean {
  return previous.highlightedMessageId === next.highlightedMessageId && shallow(previous.row, next.row);
}

/** A message with the separator that precedes it. */
export const MessageRowView = memo(function MessageRowView({
  row,
  highlightedMessageId,
}: MessageRowViewProps): ReactNode {
  const styles = useStyles();
  const { isGroupStart, isGroupEnd } = row;
  const isHighlighted = row.type === 'message' && row.message.id === highlightedMessageId;
  const separatorLabel = [row.isFirstUnread && 'New', row.isDayStart && formatDateWithWeekday(row.createdAt)]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={[styles.row, isGroupStart && styles.groupStart]}>
      {separatorLabel !== '' && <Divider label={separatorLabel} color={row.isFirstUnread ? 'danger' : undefined} />}
      <View testID={isHighlighted ? 'highlighted-message' : undefined} style={isHighlighted && styles.highlight}>
        {row.type === 'message' ? (
          <MessageItem message={row.message} isGroupStart={isGroupStart} isGroupEnd={isGroupEnd} />
        ) : (
          <PendingMessageItem item={row.item} isGroupStart={isGroupStart} isGroupEnd={isGroupEnd} />
        )}
      </View>
    </View>
  );
}, arePropsEqual);

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.page, paddingTop: 3 },
  groupStart: { paddingTop: spacing.md },
  highlight: {
    marginHorizontal: -spacing.page,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
}));
