import SmilePlus from 'lucide-react-native/icons/smile-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUserId } from '../../../store/session-store';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import type { Message } from '../../../types/messages';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { showEmojiPicker } from './emoji-picker';
import { hasReacted, toggleReaction } from './toggle-reaction';

const QUICK_EMOJIS = ['👍', '❤️', '🎉', '😄', '👀'];

interface QuickReactionsProps {
  message: Message;
  /** Closes the enclosing sheet, then runs `action`. */
  selectAction: (action: () => void) => void;
}

export function QuickReactions({ message, selectAction }: QuickReactionsProps): ReactNode {
  const styles = useStyles();
  const currentUserId = useCurrentUserId();

  async function pickReaction(): Promise<void> {
    const emoji = await showEmojiPicker();
    if (emoji) toggleReaction(message, emoji, currentUserId);
  }

  return (
    <View style={styles.row}>
      {QUICK_EMOJIS.map((emoji) => {
        const isSelected = hasReacted(message, emoji, currentUserId);
        return (
          <Pressable
            key={emoji}
            aria-label={isSelected ? `Remove ${emoji}` : `React with ${emoji}`}
            onPress={() => selectAction(() => toggleReaction(message, emoji, currentUserId))}
            style={[styles.button, isSelected && styles.selectedButton]}
          >
            <Text variant="title" allowFontScaling={false}>
              {emoji}
            </Text>
          </Pressable>
        );
      })}
      <Pressable aria-label="More reactions" onPress={() => selectAction(pickReaction)} style={styles.button}>
        <Icon icon={SmilePlus} size={24} />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  button: {
    width: sizes.button,
    height: sizes.button,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  selectedButton: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
