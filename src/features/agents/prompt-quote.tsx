import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { spacing } from '../../theme/metrics';
import { Text, type TextProps } from '../../ui/text';

/** What an agent was asked. A summary has no prompt, and shows nothing. */
export function PromptQuote({ prompt, ...textProps }: TextProps & { prompt: string }): ReactNode {
  const styles = useStyles();
  if (prompt === '') return null;
  return (
    <View style={styles.quote}>
      <Text variant="subhead" color="textSecondary" numberOfLines={3} {...textProps}>
        {prompt}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.agent },
}));
