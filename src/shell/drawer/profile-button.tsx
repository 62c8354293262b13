import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/users/user-queries';
import { UserAvatar } from '../../components/user-avatar';
import { useCurrentUserId } from '../../store/session-store';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';

export function ProfileButton({ onPress }: { onPress: () => void }): ReactNode {
  const userId = useCurrentUserId();
  const user = useCurrentUser();
  return (
    <Pressable aria-label="Profile" feedback="highlight" onPress={onPress} style={styles.button}>
      <UserAvatar userId={userId} size={36} />
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={1}>
          {user?.displayName}
        </Text>
        <Text variant="subhead" color="textTertiary">
          Profile
        </Text>
      </View>
      <Icon icon={Settings} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  labels: { flex: 1 },
});
