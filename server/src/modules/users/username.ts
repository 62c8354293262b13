import { foldCase } from '../../lib/text.js';

export const MAX_USERNAME_LENGTH = 40;

/** Punctuation is not allowed at either end, where it would be ambiguous in `Ask @kit.` or `_@kit_`. */
export const USERNAME_PATTERN = /^[\p{L}\p{N}]([\p{L}\p{M}\p{N}._-]*[\p{L}\p{M}\p{N}])?$/u;

const MAX_SUFFIX_LENGTH = 6;

/** `@all` mentions the whole room. */
export function isReservedUsername(username: string): boolean {
  return foldCase(username) === 'all';
}

/** Converts a handle, or an email's local part, to a valid username short enough to take a numeric suffix. */
export function deriveUsername(emailOrHandle: string): string {
  const username = emailOrHandle
    .replace(/@.*/, '')
    .replace(/[^\p{L}\p{N}._-]/gu, '')
    .slice(0, MAX_USERNAME_LENGTH - MAX_SUFFIX_LENGTH)
    .replace(/^[._-]+|[._-]+$/g, '');
  return username || 'user';
}

/** Returns the first of `kit`, `kit2`, `kit3`... that is neither reserved nor in `normalizedUsernames`. */
export function findAvailableUsername(baseUsername: string, normalizedUsernames: ReadonlySet<string>): string {
  let username = baseUsername;
  for (let suffix = 2; isReservedUsername(username) || normalizedUsernames.has(foldCase(username)); suffix++) {
    username = `${baseUsername}${suffix}`;
  }
  return username;
}
