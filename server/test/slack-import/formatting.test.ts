import { expect, it } from 'vitest';

import { parseMarkdown } from '../../src/modules/messages/markdown/parse-markdown.js';
import { convertExportedText } from '../../src/modules/slack-import/convert-exported-text.js';
import { replaceShortcodes } from '../../src/modules/slack-import/emoji.js';

const convertText = (text: string) => convertExportedText(text, { transformText: replaceShortcodes });

it.each([
  ['*bold* _italic_ ~struck~ `a*b`', '**bold** _italic_ ~~struck~~ `a*b`'],
  ['*_both_* and *spaced *', '**_both_** and **spaced** '],
  ['<https://a.test/?x=1&amp;y=_2_|the *plan*>', '[the \\*plan\\*](<https://a.test/?x=1&y=_2_>)'],
  ['Run ```a &lt; b <https://a.test>``` now', 'Run\n```\na < b https://a.test\n```\nnow'],
  ['&gt; quoted\nreply', '> quoted\nreply'],
  ['• one\n    ◦ two', '- one\n    - two'],
  ['_done :white_check_mark:_ `:tada:`', '_done ✅_ `:tada:`'],
])('converts %j to the Markdown %j', (text, expectedMarkdown) => {
  expect(convertText(text)).toBe(expectedMarkdown);
});

it.each([
  ['# of users, 2*3*4 and snake_case_name', '# of users, 2*3*4 and snake_case_name'],
  ['¯\\_(ツ)_/¯', '¯\\_(ツ)_/¯'],
  ['[x](y) &lt;b&gt; &amp;lt;', '[x](y) <b> &lt;'],
  ['<!subteam^S1|@design> <#C9|random> <@U9>', '@design #random @U9'],
  ['<!date^1392734382^{date}|18 Feb> :partyparrot:', '18 Feb :partyparrot:'],
])('shows %j as %j', (text, expectedText) => {
  expect(parseMarkdown(convertText(text)).plainText).toBe(expectedText);
});
