import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserNames } from '../../components/use-user-names';
import { UserAvatar } from '../../components/user-avatar';
import { spacing } from '../../theme/metrics';
import { AvatarStack } from '../../ui/avatar';
import { Text } from '../../ui/text';

const AVATAR_SIZE = 24;

interface AssigneeAvatarsProps {
  userIds: string[];
  /** With more users than this, a count takes the last place. */
  maxCount?: number;
}

export function AssigneeAvatars({ userIds, maxCount = 3 }: AssigneeAvatarsProps): ReactNode {
  const getUserName = useUserNames();
  if (userIds.length === 0) return null;
  const shownIds = userIds.length > maxCount ? userIds.slice(0, maxCount - 1) : userIds;

  return (
    <View accessible role="img" aria-label={`Assigned to ${userIds.map(getUserName).join(', ')}`} style={styles.row}>
      <AvatarStack>
        {shownIds.map((userId) => (
          <UserAvatar key={userId} userId={userId} size={AVATAR_SIZE} />
        ))}
      </AvatarStack>
      {userIds.length > maxCount && (
        <Text variant="caption" color="textTertiary" allowFontScaling={false}>
          +{userIds.length - shownIds.length}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
