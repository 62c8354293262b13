/** Replaces the spaces of `text` with no-break spaces, so that a date in a longer line wraps as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
