import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { getTitleVariant, maxFontScales } from '../theme/typography';
import { Skeleton, SkeletonBlock } from './skeleton';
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
      <Text
        role="heading"
        variant={getTitleVariant(title)}
        maxFontSizeMultiplier={maxFontScales.heading}
        align="center"
        style={styles.text}
      >
        {title}
      </Text>
      <Text
        variant="subhead"
        color="textTertiary"
        align="center"
        maxFontSizeMultiplier={maxFontScales.heading}
        style={styles.text}
      >
        {subtitle}
      </Text>
    </View>
  );
}

/** The first-load placeholder of an EntityHeading. */
export function EntityHeadingSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={64} height={64} radius={radii.bubble} />
      <SkeletonBlock width="35%" height={20} />
      <SkeletonBlock width="55%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
  image: { marginBottom: spacing.sm },
  skeleton: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  text: { maxWidth: '100%' },
});
