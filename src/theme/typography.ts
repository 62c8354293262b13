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

/** Limits for `maxFontSizeMultiplier`. `compact` is for text in bars and badges, whose space is fixed. */
export const maxFontScales = { content: 2, heading: 1.5, compact: 1.3 } as const;
