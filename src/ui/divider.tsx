import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './text';

/** A horizontal rule with a centered label, such as "Today" or "New". */
export function Divider({ label, color = 'textTertiary' }: { label: string; color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors[color] }]} />;
  return (
    <View style={styles.divider}>
      {line}
      <Text variant="caption" color={color}>
        {label}
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  line: { flex: 1, height: sizes.divider, opacity: 0.3 },
});
