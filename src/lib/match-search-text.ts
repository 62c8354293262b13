function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether every word of `searchText` occurs in one of `fields`, ignoring case, accents and a leading @ or #. */
export function matchesSearchText(searchText: string, fields: (string | null)[]): boolean {
  const foldedFields = foldText(fields.join(' '));
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedFields.includes(word.replace(/^[@#]/, '')));
}
