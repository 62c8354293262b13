import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/create-styles';
import { spacing } from '../theme/metrics';

/** Fades out the top edge of the scrolling sibling that follows it, and takes no space. */
export function ScrollEdgeFade(): ReactNode {
  const styles = useStyles();
  return <View style={styles.fade} />;
}

const useStyles = createStyles(({ colors }) => ({
  fade: {
    zIndex: 1,
    height: spacing.sm,
    marginBottom: -spacing.sm,
    pointerEvents: 'none',
    boxShadow: `inset 0 8px 4px -4px ${colors.background}`,
  },
}));
