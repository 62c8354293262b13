import { Platform } from 'react-native';

const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Each weight and style is its own family, so styles set `fontFamily` and never `fontWeight` or `fontStyle`. */
export function getFontFamily(weight: FontWeight, italic = false): string {
  return italic ? `${FONT_FAMILIES[weight]}_Italic` : FONT_FAMILIES[weight];
}

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: 'Nunito_800ExtraBold' },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.bold },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  rowTitle: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  subhead: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.bold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
  code: { fontSize: 14, lineHeight: 20, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} as const;

export type TextVariant = keyof typeof typography;

const MAX_SHORT_TITLE_LENGTH = 48;

/** A title that contains a long name is set in smaller type. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_SHORT_TITLE_LENGTH ? 'headline' : 'title';
}

/**
 * Limits for `maxFontSizeMultiplier`. `control` keeps a button, a chip or a search field on one line. `compact` is for
 * badges, and for bars that stay on screen and would leave no room for the content.
 */
export const maxFontScales = { content: 2, heading: 1.5, control: 1.5, compact: 1.3 } as const;
