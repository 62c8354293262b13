import { formatStreamedText } from './format-streamed-text';

it.each([
  ['emphasis and headings', '## Plan\n\n**Decided:** three steps', 'Plan\nDecided: three steps'],
  ['list markers', '- first\n* second', '• first\n• second'],
  ['citations', 'No tour [4, 7].', 'No tour.'],
  ['a citation that is still arriving', 'No tour [1', 'No tour'],
])('formats %s in a streamed answer', (_name, markdown, expectedText) => {
  expect(formatStreamedText(markdown)).toBe(expectedText);
});
