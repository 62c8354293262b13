import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';

export interface Suggestion {
  /** The text that replaces the word before the caret. */
  completion: string;
  title: string;
  description: string;
  leading: ReactNode;
}

interface SuggestionListProps {
  suggestions: Suggestion[];
  onSelect: (suggestion: Suggestion) => void;
}

// The half row shows that the list scrolls, and the list still fits above the keyboard of a small phone.
const VISIBLE_ROW_COUNT = 3.5;

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps): ReactNode {
  const styles = useStyles();
  if (suggestions.length === 0) return null;

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.map((suggestion) => (
        <Pressable
          key={suggestion.completion}
          aria-label={`${suggestion.title}, ${suggestion.description}`}
          feedback="highlight"
          onPress={() => onSelect(suggestion)}
          style={styles.row}
        >
          {suggestion.leading}
          <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact} style={styles.title}>
            {suggestion.title}
          </Text>
          <Text
            variant="subhead"
            color="textTertiary"
            numberOfLines={1}
            align="right"
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.description}
          >
            {suggestion.description}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: {
    maxHeight: VISIBLE_ROW_COUNT * sizes.touchTarget,
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    borderBottomWidth: sizes.divider,
    borderBottomColor: colors.border,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  title: { maxWidth: '55%' },
  description: { flex: 1 },
}));
