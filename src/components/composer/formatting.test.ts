import { completeWord, getWordBeforeCaret, insertTrigger } from './completion';
import { continueList, insertLink, toggleCode, toggleDelimiter, toggleList } from './formatting';
import type { EditorState } from './text-edit';

/** Reads a state whose selection is written between « and ». */
function parseState(notation: string): EditorState {
  return {
    text: notation.replace(/[«»]/g, ''),
    selection: { start: notation.indexOf('«'), end: notation.indexOf('»') - 1 },
  };
}

describe('toggleDelimiter', () => {
  it.each([
    ['wraps the selection', 'a «word»', 'a **«word»**'],
    ['leaves selected whitespace outside', 'a« word »b', 'a **«word»** b'],
    ['unwraps a wrapped selection', 'a **«word»**', 'a «word»'],
    ['puts the caret between a new pair', 'a «»', 'a **«»**'],
    ['moves the caret out of a span', '**word«»**', '**word**«»'],
  ])('%s', (_name, input, expected) => {
    expect(toggleDelimiter(parseState(input), '**')).toEqual(parseState(expected));
  });
});

describe('toggleCode', () => {
  it.each([
    ['uses inline code within a line', 'run «ls»', 'run `«ls»`'],
    ['fences whole lines', 'a«b\nc»d', '```\n«ab\ncd»\n```'],
  ])('%s', (_name, input, expected) => {
    expect(toggleCode(parseState(input))).toEqual(parseState(expected));
  });
});

describe('toggleList', () => {
  it.each([
    ['numbers each selected line', 'intro\n«a\nb»', 'intro\n1. a\n2. b«»'],
    ['replaces bullets', '- a«»', '1. a«»'],
    ['removes existing numbers', '«1. a\n2. b»', 'a\nb«»'],
  ])('%s', (_name, input, expected) => {
    expect(toggleList(parseState(input), 'numbered')).toEqual(parseState(expected));
  });
});

describe('insertLink', () => {
  it.each([
    ['uses selected words as the label', '«the plan»', '[the plan](«https://»)'],
    ['uses a selected URL as the destination', '«https://docs.test»', '[«text»](https://docs.test)'],
  ])('%s', (_name, input, expected) => {
    expect(insertLink(parseState(input))).toEqual(parseState(expected));
  });
});

describe('continueList', () => {
  it.each([
    ['repeats a bullet', '- a', '- a\n- «»'],
    ['increments a number', '9. a', '9. a\n10. «»'],
    ['ends the list at an empty item', '- a\n- ', '- a\n«»'],
  ])('%s', (_name, text, expected) => {
    expect(continueList(text, `${text}\n`)).toEqual(parseState(expected));
  });

  it('ignores a line break outside a list', () => {
    expect(continueList('a', 'a\n')).toBeUndefined();
  });
});

describe('completion', () => {
  it('reads the word that ends at the caret', () => {
    expect(getWordBeforeCaret(parseState('ask (@ki«» now'))).toBe('@ki');
  });

  it('completes a word without doubling the space after it', () => {
    expect(completeWord(parseState('ask @ki«» now'), '@kit')).toEqual(parseState('ask @kit «»now'));
  });

  it('separates a trigger from the preceding word', () => {
    expect(insertTrigger(parseState('ask«»'), '@')).toEqual(parseState('ask @«»'));
  });
});
