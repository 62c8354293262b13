import { StyleSheet } from 'react-native';
import { themes, useTheme, type Theme } from './theme';

/**
 * Builds one style sheet per color scheme and returns a hook that selects the current one.
 *
 * @example const useStyles = createStyles(({ colors }) => ({ card: { backgroundColor: colors.surface } }));
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
