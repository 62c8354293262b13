import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getUsersQuery } from '../../../api/users/user-queries';
import { formatNames } from '../../../lib/format-names';
import { useTypingUserIds } from '../../../store/typing-store';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { Text } from '../../../ui/text';
import { AboveKeyboardView } from '../keyboard-layout';

/** Floats over the end of the feed, so that no message moves when someone starts or stops typing. */
export function TypingIndicator({
  roomId,
  threadParentId,
}: {
  roomId: string;
  threadParentId: string | null;
}): ReactNode {
  const styles = useStyles();
  const userIds = useTypingUserIds(roomId, threadParentId);
  const { data: users = [] } = useQuery(getUsersQuery());
  const names = users.filter((user) => userIds.includes(user.id)).map((user) => user.displayName);
  if (names.length === 0) return null;

  return (
    <AboveKeyboardView style={styles.indicator}>
      <Text variant="caption" color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact}>
        {`${formatNames(names)} ${names.length === 1 ? 'is' : 'are'} typing…`}
      </Text>
    </AboveKeyboardView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    left: spacing.xxl,
    bottom: 0,
    maxWidth: '75%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
