import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsMessageSaved } from '../../../api/messages/collection-queries';
import { spacing } from '../../../theme/metrics';
import type { Message } from '../../../types/messages';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';

/** The line below a message's text that says whether it is pinned, saved or edited. */
export function MessageAnnotations({ message }: { message: Message }): ReactNode {
  const isSaved = useIsMessageSaved(message.id);
  const annotations = [
    { label: 'pinned', icon: Pin, isSet: message.pinnedAt !== null },
    { label: 'saved', icon: Bookmark, isSet: isSaved },
    { label: 'edited', icon: Pencil, isSet: message.editedAt !== null },
  ].filter((annotation) => annotation.isSet);
  if (annotations.length === 0) return null;

  return (
    <View style={styles.line}>
      {annotations.map(({ label, icon }) => (
        <View key={label} style={styles.annotation}>
          <Icon icon={icon} size={12} color="textTertiary" />
          <Text variant="caption" color="textTertiary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  annotation: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
