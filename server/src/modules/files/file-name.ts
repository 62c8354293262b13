import type { FileRow } from '../../db/schema/files.js';
import { createSearchVector } from '../../lib/search/tokenize-text.js';
import { foldCase } from '../../lib/text.js';

/** Returns `name` and every column derived from it. */
export function createFileNameColumns(name: string): Pick<FileRow, 'name' | 'normalizedName' | 'searchVector'> {
  return { name, normalizedName: foldCase(name), searchVector: createSearchVector(name) };
}
