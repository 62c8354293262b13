import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { Icon } from './icon';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

/** A centered line of small print, such as "Runs on your organisation's server". */
export function Footnote({ text, icon }: { text: string; icon?: LucideIcon }): ReactNode {
  // Wrapped text takes the full width, which would leave the icon alone at the margin.
  const isIconVisible = !useHasLargeText();
  return (
    <View style={styles.footnote}>
      {icon && isIconVisible && <Icon icon={icon} size={14} color="textTertiary" />}
      <Text
        variant="caption"
        color="textTertiary"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
