import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import type { MessageBody, RichTextBlock } from '../../types/rich-text';
import { playImpactHaptic } from '../../ui/haptics';
import { Text } from '../../ui/text';
import { InlineText } from './inline-text';

const MAX_INDENT_LEVEL = 4;

interface ContentProps {
  paragraphVariant?: TextVariant;
  /** The long press of the enclosing message. Links and code repeat it, and screen readers get it as an action. */
  onLongPress?: () => void;
}

export function RichText({ body: { blocks }, ...contentProps }: ContentProps & { body: MessageBody }): ReactNode {
  const styles = useStyles();

  return (
    <View>
      {blocks.map((block, index) => {
        const { isQuoted, listMarker, indentLevel = 0 } = block;
        const previousBlock = blocks[index - 1];
        const gap = previousBlock && !listMarker ? spacing.sm : 0;
        // Padding keeps the bar of a quote unbroken between its blocks.
        const gapStyle = isQuoted && previousBlock?.isQuoted ? { paddingTop: gap } : { marginTop: gap };
        const indent = (Math.min(indentLevel, MAX_INDENT_LEVEL) - (listMarker ? 1 : 0)) * spacing.lg;

        return (
          <View
            key={index}
            style={[
              styles.block,
              gapStyle,
              isQuoted && styles.quote,
              { paddingLeft: indent + (isQuoted ? spacing.sm : 0) },
            ]}
          >
            {listMarker ? <Text style={styles.listMarker}>{listMarker}</Text> : null}
            <BlockContent block={block} {...contentProps} />
          </View>
        );
      })}
    </View>
  );
}

function BlockContent({ block, paragraphVariant, onLongPress }: ContentProps & { block: RichTextBlock }): ReactNode {
  const styles = useStyles();
  const actionProps = onLongPress && {
    accessibilityActions: [{ name: 'longpress', label: 'Message actions' }],
    onAccessibilityAction: () => onLongPress(),
  };
  const handleLongPress =
    onLongPress &&
    (() => {
      playImpactHaptic('medium');
      onLongPress();
    });

  if (block.type === 'code') {
    return (
      <ScrollView horizontal style={styles.codeBlock}>
        {/* On iOS, a scroll view does not scroll while one of its ancestors holds the touch. */}
        <Text variant="code" suppressHighlighting onLongPress={handleLongPress} style={styles.code} {...actionProps}>
          {block.text}
        </Text>
      </ScrollView>
    );
  }
  return (
    <Text
      variant={block.type === 'heading' ? 'headline' : paragraphVariant}
      color={block.isQuoted ? 'textSecondary' : 'textPrimary'}
      style={styles.paragraph}
      {...actionProps}
    >
      {block.inlines.map((inline, index) => (
        <InlineText key={index} inline={inline} onLongPress={handleLongPress} />
      ))}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { flexDirection: 'row' },
  quote: { borderLeftWidth: 3, borderLeftColor: colors.control },
  listMarker: { flexShrink: 0, minWidth: spacing.lg, paddingRight: spacing.xs },
  paragraph: { flexShrink: 1, minWidth: 0 },
  codeBlock: { marginVertical: spacing.xxs, borderRadius: radii.chip, backgroundColor: colors.background },
  code: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
