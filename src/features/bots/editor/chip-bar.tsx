import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/metrics';

/** Stretches chips to fill the width, and wraps them when they do not fit. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.bar}>
      {Children.map(children, (chip) => (
        <View style={styles.item}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  item: { flexGrow: 1, maxWidth: '50%' },
});
