import { createRequire } from 'node:module';

import { normalizeEmoji } from '../messages/emoji.js';

interface EmojiRecord {
  /** Hexadecimal code points joined by "-". */
  unified: string;
  short_names: string[];
  skin_variations?: Partial<Record<string, { unified: string }>>;
}

const SHORTCODE_PATTERN = /:([\w+-]+(?:::skin-tone-\d)?):/g;
const MODIFIERS_BY_SKIN_TONE: Record<string, string> = { 2: '1F3FB', 3: '1F3FC', 4: '1F3FD', 5: '1F3FE', 6: '1F3FF' };

// The package is one JSON file with the names that Slack uses.
const records: EmojiRecord[] = createRequire(import.meta.url)('emoji-datasource');
const recordsByName = new Map(records.flatMap((record) => record.short_names.map((name) => [name, record] as const)));

/** Converts a name such as `+1::skin-tone-3`. Returns undefined for a workspace's custom emoji. */
export function findEmoji(slackName: string): string | undefined {
  const [name = '', skinTone = ''] = slackName.split('::skin-tone-');
  const record = recordsByName.get(name);
  if (!record) return undefined;
  const { unified } = record.skin_variations?.[MODIFIERS_BY_SKIN_TONE[skinTone] ?? ''] ?? record;
  return normalizeEmoji(String.fromCodePoint(...unified.split('-').map((codePoint) => parseInt(codePoint, 16))));
}

export function replaceShortcodes(text: string): string {
  return text.replace(SHORTCODE_PATTERN, (shortcode, name) => findEmoji(name) ?? shortcode);
}
