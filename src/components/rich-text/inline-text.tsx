import type { ReactNode } from 'react';
// The kit's Text sets a size and a color, whereas an inline inherits those of its paragraph.
import { Text } from 'react-native';

import { useCurrentUserId } from '../../store/session-store';
import { createStyles } from '../../theme/create-styles';
import { radii } from '../../theme/metrics';
import { getFontFamily, typography } from '../../theme/typography';
import type { RichTextInline } from '../../types/rich-text';
import { showUserCard } from '../user-card';
import { CitationChip } from './citation-chip';
import { openLink } from './open-link';

// Nested text has no padding on iOS or Android, so a narrow no-break space widens its background.
const PADDING_SPACE = '\u202F';

interface InlineTextProps {
  inline: RichTextInline;
  /** A pressable inline takes the touch from its ancestors, so it has to report their long press. */
  onLongPress?: () => void;
}

export function InlineText({ inline, onLongPress }: InlineTextProps): ReactNode {
  const styles = useStyles();
  const currentUserId = useCurrentUserId();
  const { text, marks = [] } = inline;
  const isBold = marks.includes('bold') || inline.type === 'mention';
  const isItalic = marks.includes('italic');
  const markStyle = [
    (isBold || isItalic) && { fontFamily: getFontFamily(isBold ? 'bold' : 'regular', isItalic) },
    marks.includes('strikethrough') && styles.strikethrough,
    marks.includes('code') && styles.code,
  ];

  if (inline.type === 'citation') return <CitationChip label={text} messageId={inline.messageId} />;
  if (inline.type === 'link') {
    return (
      <Text
        role="link"
        onPress={() => openLink(inline.href, text)}
        onLongPress={onLongPress}
        style={[styles.link, markStyle]}
      >
        {text}
      </Text>
    );
  }

  const content = <Text style={markStyle}>{text}</Text>;
  const paddedContent = (
    <>
      {PADDING_SPACE}
      {content}
      {PADDING_SPACE}
    </>
  );
  if (inline.type === 'mention') {
    const { userId } = inline;
    const mentionsCurrentUser = userId === null || userId === currentUserId;
    return (
      <Text
        onPress={userId ? () => showUserCard(userId) : undefined}
        onLongPress={onLongPress}
        style={[styles.mention, mentionsCurrentUser && styles.currentUserMention]}
      >
        {mentionsCurrentUser ? paddedContent : content}
      </Text>
    );
  }
  return marks.includes('code') ? <Text style={styles.codeBackground}>{paddedContent}</Text> : content;
}

const useStyles = createStyles(({ colors }) => ({
  strikethrough: { textDecorationLine: 'line-through' },
  code: { fontFamily: typography.code.fontFamily, fontSize: typography.code.fontSize },
  codeBackground: { borderRadius: radii.code, backgroundColor: colors.surfaceMuted },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  mention: { color: colors.primary },
  currentUserMention: { borderRadius: radii.code, backgroundColor: colors.primaryContainer },
}));
