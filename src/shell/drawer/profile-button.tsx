import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '../../api/users/user-queries';
import { UserAvatar } from '../../components/user-avatar';
import { useCurrentUserId } from '../../store/session-store';
import { createStyles } from '../../theme/create-styles';
import { sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';

export function ProfileButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const userId = useCurrentUserId();
  const user = useCurrentUser();
  return (
    <Pressable aria-label="Profile" feedback="highlight" onPress={onPress} style={styles.button}>
      <UserAvatar userId={userId} size={36} />
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact}>
          {user?.displayName}
        </Text>
        <Text variant="subhead" color="textTertiary" maxFontSizeMultiplier={maxFontScales.compact}>
          Profile
        </Text>
      </View>
      <Icon icon={Settings} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderTopWidth: sizes.divider,
    borderTopColor: colors.border,
  },
  labels: { flex: 1 },
}));
