import { z } from 'zod';

interface TextOptions {
  /** Minimum length in code points; 1 by default. */
  min?: number;
  /** Maximum length in code points. */
  max: number;
  /** Whether outer whitespace is removed before the length is checked; true by default. */
  trim?: boolean;
}

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Removes NUL and replaces lone surrogates, which PostgreSQL rejects in `text` and `jsonb`. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** Shortens `text` to at most `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

/** Returns the key under which two names compare as equal. Upper-casing first also folds `ß` to `ss`. */
export function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase().normalize('NFC');
}

/** The schema of all free text that reaches the database. Zod's `min` and `max` count code points. */
export function createTextSchema({ min = 1, max, trim = true }: TextOptions): z.ZodString {
  const schema = z.string().overwrite(sanitizeText);
  return (trim ? schema.trim() : schema).min(min).max(max);
}

/** The schema of a required single-line name: whitespace collapses, and invisible characters alone count as empty. */
export function createNameSchema(max: number): z.ZodString {
  const schema = z.string().overwrite((text) => {
    const name = sanitizeText(text).replace(/[\s\p{Cc}]+/gu, ' ');
    return VISIBLE_CHARACTER_PATTERN.test(name) ? name.trim().normalize('NFC') : '';
  });
  return schema.min(1).max(max);
}

export const MAX_NAME_LENGTH = 80;

/** The name of a user, room, team, bot or any other entity that has no limit of its own. */
export const nameSchema = createNameSchema(MAX_NAME_LENGTH);
