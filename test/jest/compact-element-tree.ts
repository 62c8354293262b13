import { stripVTControlCharacters } from 'node:util';

const ELEMENT_TREE_PATTERN = /^<\w[^]*^<\/\w+>$/m;
const STRUCTURAL_LINE_PATTERN = /^(<|\/?>$|\}$|accessible=|aria-hidden="true")|(\{|false[,}])$/;

/** Reduces the element tree of a failed query, over 1,000 lines for the whole app, to its text and accessibility props. */
export function compactElementTree(errorText: string): string {
  return stripVTControlCharacters(errorText).replace(ELEMENT_TREE_PATTERN, (tree) =>
    tree
      .split('\n')
      .map((line) => line.trim())
      .filter((line) => !STRUCTURAL_LINE_PATTERN.test(line))
      .join(' | '),
  );
}
