import { foldCase } from '../../../lib/text.js';
import { MAX_USERNAME_LENGTH } from '../../users/username.js';
import type { RichTextInline } from './body-schema.js';

export interface MentionableUser {
  id: string;
  username: string;
  displayName: string;
}

/** Mention inlines by case-folded username. */
export type MentionIndex = ReadonlyMap<string, RichTextInline>;

// These scripts put no space around a name, so a mention can start after any of their letters and end before one.
const UNSPACED_LETTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]`;
const MENTION_PATTERN = new RegExp(
  String.raw`(?:(?<![\p{L}\p{N}@])|(?<=${UNSPACED_LETTER}))@[\p{L}\p{M}\p{N}._-]{1,${MAX_USERNAME_LENGTH}}(?<![._-])`,
  'gu',
);
// A username ends with the match, or before an ellipsis, a dash or an unspaced letter.
const USERNAME_END_PATTERN = new RegExp(String.raw`(?=$|\.\.|--|${UNSPACED_LETTER})`, 'gu');

/** Returns the usernames that `mentionText` can mean, longest first: `@kit...ok` gives `kit...ok` and `kit`. */
function listUsernameCandidates(mentionText: string): string[] {
  return [...mentionText.matchAll(USERNAME_END_PATTERN)]
    .map((match) => mentionText.slice(1, match.index))
    .filter((username) => username !== '')
    .reverse();
}

/** Returns every case-folded username that `text` might mention, so that the caller can load them in one query. */
export function extractMentionCandidates(text: string): string[] {
  const usernames = (text.match(MENTION_PATTERN) ?? []).flatMap(listUsernameCandidates);
  return [...new Set(usernames.map(foldCase))];
}

export function createMentionIndex(users: readonly MentionableUser[]): MentionIndex {
  const index = new Map<string, RichTextInline>();
  for (const user of users) {
    index.set(foldCase(user.username), { type: 'mention', text: `@${user.displayName}`, userId: user.id });
  }
  return index.set('all', { type: 'mention', text: '@all', userId: null });
}

/** Splits `text` into text and mention inlines. An `@name` that `mentionIndex` lacks stays text. */
export function splitMentions(text: string, mentionIndex: MentionIndex): RichTextInline[] {
  const inlines: RichTextInline[] = [];
  let offset = 0;
  for (const match of text.matchAll(MENTION_PATTERN)) {
    for (const username of listUsernameCandidates(match[0])) {
      const mention = mentionIndex.get(foldCase(username));
      if (!mention) continue;
      inlines.push({ type: 'text', text: text.slice(offset, match.index) }, mention);
      offset = match.index + '@'.length + username.length;
      break;
    }
  }
  return [...inlines, { type: 'text', text: text.slice(offset) }];
}
