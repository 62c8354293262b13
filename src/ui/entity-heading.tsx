import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './text';

interface EntityHeadingProps {
  /** A large Avatar or IconTile. */
  image: ReactNode;
  title: string;
  subtitle: string;
}

/** The centered picture and name at the top of a settings page or sheet. */
export function EntityHeading({ image, title, subtitle }: EntityHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.image}>{image}</View>
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      <Text variant="subhead" color="textTertiary" align="center" style={styles.text}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
  image: { marginBottom: spacing.sm },
  text: { maxWidth: '100%' },
});
