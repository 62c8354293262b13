import emojibaseEntries from 'emojibase-data/en/data.json';

import { matchesSearchText } from '../../../lib/match-search-text';

export type EmojiEntry = (typeof emojibaseEntries)[number];

/** `group` is Emojibase's number for the category. */
export const EMOJI_CATEGORIES = [
  { group: 0, label: 'Smileys' },
  { group: 1, label: 'People' },
  { group: 3, label: 'Nature' },
  { group: 4, label: 'Food' },
  { group: 6, label: 'Activities' },
  { group: 5, label: 'Travel' },
  { group: 7, label: 'Objects' },
  { group: 8, label: 'Symbols' },
  { group: 9, label: 'Flags' },
] as const;

export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number];

// The newest version that iOS 16.4, the oldest supported release, can draw.
const MAX_EMOJI_VERSION = 15;

export function listCategoryEmojis({ group }: EmojiCategory): EmojiEntry[] {
  return emojibaseEntries.filter((entry) => entry.group === group && entry.version <= MAX_EMOJI_VERSION);
}

/** Lists an exact name first, then the other matches by name, then those by keyword. */
export function searchEmojis(searchText: string): EmojiEntry[] {
  const matches = EMOJI_CATEGORIES.flatMap(listCategoryEmojis).filter(({ emoji, label, tags = [] }) =>
    matchesSearchText(searchText, [emoji, label, ...tags]),
  );
  const nameMatches = matches.filter(({ label }) => matchesSearchText(searchText, [label]));
  const exactMatches = nameMatches.filter(({ label }) => label.toLowerCase() === searchText.toLowerCase());
  return [...new Set([...exactMatches, ...nameMatches, ...matches])];
}

/** Omits the variants that mix two tones. */
export function listSkinToneVariants({ skins = [] }: EmojiEntry): EmojiEntry[] {
  return skins.filter(({ tone }) => !Array.isArray(tone));
}
