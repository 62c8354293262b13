import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** A padded surface for free-form content. Rows go in a ListSection instead. */
export function Card({ color = 'surface', style, ...viewProps }: ViewProps & { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card, borderCurve: 'continuous' },
});
