import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { truncateText } from '../../../lib/truncate-text';
import { spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { useAnnouncement } from '../../../ui/announce';
import { Text } from '../../../ui/text';

const MAX_AGENT_NAME_LENGTH = 20;

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  trailing?: ReactNode;
}

/** Truncates `agentName` so that the heading still shows the status that follows it. */
export function formatRunTitle(agentName: string, status: string): string {
  return `${truncateText(agentName, MAX_AGENT_NAME_LENGTH)} ${status}`;
}

/** The first line of a run's card. Screen readers announce a change of `title`. */
export function CardHeading({ leading, title, trailing }: CardHeadingProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {leading}
      <Text weight="bold" numberOfLines={2} maxFontSizeMultiplier={maxFontScales.compact} style={styles.title}>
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
