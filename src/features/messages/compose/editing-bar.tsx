import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';

export function EditingBar({ onCancel }: { onCancel: () => void }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <Icon icon={Pencil} size={16} color="primary" />
      <Text variant="label" color="primary" maxFontSizeMultiplier={maxFontScales.compact} style={styles.title}>
        Editing message
      </Text>
      <IconButton icon={X} iconSize={18} color="textTertiary" label="Cancel editing" onPress={onCancel} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
    borderBottomWidth: sizes.divider,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
}));
