import { Image, type ImageSource } from 'expo-image';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { getToneForId, tones } from '../theme/tones';
import { Text } from './text';

interface AvatarProps {
  /** Determines the tone. */
  id: string;
  name: string;
  /** A memoized photo source. The initial shows until it loads, and if it fails. */
  source?: ImageSource;
  size?: number;
}

/** Decorative: the name is expected in the text beside it. */
export function Avatar({ id, name, source, size = 40 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[getToneForId(id)];
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Text
        weight="bold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
      {source && <Image source={source} recyclingKey={id} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Overlaps the small avatars that it contains. */
export function AvatarStack({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {Children.map(children, (avatar) => avatar && <View style={styles.stackItem}>{avatar}</View>)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.capsule },
  stack: { flexDirection: 'row', paddingLeft: spacing.sm },
  stackItem: { marginLeft: -spacing.sm, borderRadius: radii.capsule, borderWidth: 1.5, borderColor: colors.surface },
}));
