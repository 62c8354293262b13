import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/metrics';
import { useAnnouncement } from '../../../ui/announce';
import { Text } from '../../../ui/text';

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  trailing?: ReactNode;
}

/** The first line of a run's card. Screen readers announce a change of `title`. */
export function CardHeading({ leading, title, trailing }: CardHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {leading}
      <Text weight="bold" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
