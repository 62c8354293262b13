const EMOJI_VARIATION_SELECTOR = '\uFE0F';
const TEXT_PRESENTATION_PATTERN = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;
// Built from a string because the compile target predates the `v` flag, which Node 20 supports.
const SINGLE_EMOJI_PATTERN = new RegExp(String.raw`^\p{RGI_Emoji}$`, 'v');

/** Returns the fully qualified form, because keyboards disagree on where an emoji has variation selectors. */
export function normalizeEmoji(emoji: string): string {
  return emoji
    .replaceAll(EMOJI_VARIATION_SELECTOR, '')
    .replace(TEXT_PRESENTATION_PATTERN, `$&${EMOJI_VARIATION_SELECTOR}`);
}

export function isEmoji(normalizedText: string): boolean {
  return SINGLE_EMOJI_PATTERN.test(normalizedText);
}
