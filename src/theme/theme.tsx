import { createContext, use, type ReactNode } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ colorScheme, children }: { colorScheme: ColorScheme; children: ReactNode }): ReactNode {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
