import { Fragment, type ReactNode } from 'react';

import { createStyles } from '../../theme/create-styles';
import { radii } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import type { TextRange } from '../../types/search';
import { Text } from '../../ui/text';

interface HighlightedTextProps {
  text: string;
  /** In ascending order, without overlap. */
  highlights: TextRange[];
  /** That of the enclosing Text. */
  variant?: TextVariant;
}

/** The content of a Text element, with the ranges that match a search marked. */
export function HighlightedText({ text, highlights, variant }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end, start)}
          <Text variant={variant} weight="bold" color="warning" style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end)}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlight: { borderRadius: radii.code, backgroundColor: colors.warningContainer },
}));
