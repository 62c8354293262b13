import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmojiKeyboardModal from 'rn-emoji-keyboard';

import { floatingShadow, radii, sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { typography } from '../../../theme/typography';
import { showOverlay } from '../../../ui/overlay';

/** The distance at which the library floats its category bar above the bottom edge. */
const CATEGORY_BAR_OFFSET = 20;

/** Resolves with the selected emoji, or undefined if the user dismissed the picker. */
export function showEmojiPicker(): Promise<string | undefined> {
  return showOverlay((close) => <EmojiPicker onClose={close} />);
}

function EmojiPicker({ onClose }: { onClose: (emoji: string | undefined) => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontFamily, fontSize } = typography.body;
  const categoryBarMargin = Math.max(insets.bottom - CATEGORY_BAR_OFFSET, 0);

  return (
    <EmojiKeyboardModal
      open
      enableSearchBar
      disableSafeArea
      defaultHeight="60%"
      onEmojiSelected={({ emoji }) => onClose(emoji)}
      onClose={() => onClose(undefined)}
      onRequestClose={() => onClose(undefined)}
      theme={{
        backdrop: colors.scrim,
        knob: colors.control,
        container: colors.background,
        header: colors.textTertiary,
        skinTonesContainer: colors.surfaceMuted,
        category: {
          icon: colors.textTertiary,
          iconActive: colors.primary,
          container: colors.surface,
          containerActive: colors.primaryContainer,
        },
        search: {
          background: colors.surface,
          text: colors.textPrimary,
          placeholder: colors.textTertiary,
          icon: colors.textTertiary,
        },
      }}
      styles={{
        container: {
          borderRadius: 0,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          paddingBottom: insets.bottom,
        },
        header: typography.label,
        category: {
          container: { marginBottom: categoryBarMargin, paddingVertical: spacing.sm, boxShadow: floatingShadow },
        },
        searchBar: {
          container: { borderWidth: 0, marginRight: 0 },
          text: { fontFamily, fontSize, minHeight: sizes.touchTarget, outlineWidth: 0, outlineStyle: 'solid' },
        },
      }}
    />
  );
}
