import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMessageForErrorCode } from '../../../api/error-messages';
import { formatTime } from '../../../lib/format-date';
import { retryOutboxItem } from '../../../store/outbox-store';
import { sizes, spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
import type { OutboxItem } from '../../../types/outbox';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';

const FAILURE_LABEL = 'Not sent – tap to retry';

export function SentStatus({ createdAt }: { createdAt: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textTertiary">
        {formatTime(createdAt)}
      </Text>
      <Icon icon={Check} size={14} color="textTertiary" label="Sent" />
    </View>
  );
}

/** The state of a queued send or edit: a clock, or its failure with the reason. */
export function QueuedStatus({ item: { clientTempId, errorCode } }: { item: OutboxItem }): ReactNode {
  if (!errorCode) {
    return (
      <View style={styles.line}>
        <Icon icon={Clock} size={14} color="textTertiary" label="Waiting to send" />
      </View>
    );
  }

  const reason = getMessageForErrorCode(errorCode);
  return (
    <Pressable
      aria-label={FAILURE_LABEL}
      accessibilityHint={reason}
      onPress={() => retryOutboxItem(clientTempId)}
      style={styles.failure}
    >
      <View style={styles.line}>
        <Icon icon={CircleAlert} size={14} color="danger" />
        <Text variant="caption" color="danger" style={styles.failureLabel}>
          {FAILURE_LABEL}
        </Text>
      </View>
      <Text variant="caption" color="textTertiary" align="right" style={styles.reason}>
        {reason}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // One height for the clock and the time, so that delivery does not move the feed.
  line: {
    minHeight: typography.caption.lineHeight,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  failure: { minHeight: sizes.touchTarget, maxWidth: '100%', alignItems: 'flex-end', paddingTop: spacing.xxs },
  failureLabel: { flexShrink: 1 },
  reason: { paddingRight: spacing.xs },
});
