import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatPayload } from '../../src/modules/integrations/incoming/format-payload.js';
import { parseMarkdown } from '../../src/modules/messages/markdown/parse-markdown.js';
import { MAX_MESSAGE_LENGTH } from '../../src/modules/messages/schemas.js';

const parsePayloadMessage = (payload: unknown, eventName?: string) =>
  parseMarkdown(formatPayload(payload, eventName), []);

describe('a Slack-style payload', () => {
  it.each([
    ['*Build* ~failed~ _passed_', '**Build** ~~failed~~ _passed_'],
    ['<https://ci.test/1?a=1&amp;b=2|Run #1>', '[Run #1](<https://ci.test/1?a=1&b=2>)'],
    ['*<https://ci.test/|Run>*', '**[Run](<https://ci.test/>)**'],
    ['<!channel> 1 &lt; 2', '@all 1 < 2'],
    ['Log: ```*raw*```', 'Log: \n```\n*raw*\n```'],
  ])('converts %s', (text, expectedMarkdown) => {
    expect(formatPayload({ text })).toBe(expectedMarkdown);
  });

  it.each(['**Markdown** stays', '2*3*4', '`*code*`', 'https://ci.test/~a~/*b*', '* one\n* two'])(
    'keeps %j',
    (text) => {
      expect(formatPayload({ text })).toBe(text);
    },
  );

  it('shows blocks in place of their summary', () => {
    const blocks = [
      { type: 'header', text: { type: 'plain_text', text: 'Deploy' } },
      { type: 'section', text: { type: 'mrkdwn', text: '*Done*' }, fields: [{ type: 'mrkdwn', text: 'eu-1' }] },
      { type: 'divider' },
      { type: 'actions', elements: [{ type: 'button', text: { text: 'Open' }, url: 'https://ci.test/' }] },
    ];

    expect(formatPayload({ text: 'Summary', blocks })).toBe(
      '**Deploy**\n\n**Done**\neu-1\n\n[Open](<https://ci.test/>)',
    );
  });

  it("uses an attachment's fallback when it has no other text", () => {
    expect(formatPayload({ attachments: [{ color: 'good', fallback: 'Deployed' }] })).toBe('Deployed');
  });

  it('drops a title link that is not http, https or mailto', () => {
    expect(formatPayload({ attachments: [{ title: 'Open', title_link: 'javascript:void(0)' }] })).toBe('**Open**');
  });

  it('truncates text to the length limit of a message', () => {
    expect([...formatPayload({ text: '𝒜'.repeat(20_000) })]).toHaveLength(MAX_MESSAGE_LENGTH);
  });
});

describe('a GitHub event', () => {
  const origin = { sender: { login: 'kit' }, repository: { full_name: 'acme/app', html_url: 'https://git.test/app' } };
  const issue = { number: 7, title: 'Fix [login]', html_url: 'https://git.test/app/7' };
  const commits = [{ id: '0123456789', message: 'Fix login\n\nDetails', url: 'https://git.test/c' }];

  it.each([
    ['push', { ref: 'refs/heads/main', commits }, 'pushed 1 commit to main in acme/app\n• 0123456 Fix login'],
    ['push', { ref: 'refs/heads/old', deleted: true }, 'deleted old in acme/app'],
    ['issues', { action: 'opened', issue }, 'opened issue #7 Fix [login] in acme/app'],
    [
      'pull_request',
      { action: 'closed', pull_request: { ...issue, merged: true } },
      'merged pull request #7 Fix [login] in acme/app',
    ],
    [
      'issue_comment',
      { action: 'created', issue, comment: { body: 'Agreed' } },
      'commented on #7 Fix [login] in acme/app\nAgreed',
    ],
    [
      'pull_request_review',
      { pull_request: issue, review: { state: 'approved', body: null } },
      'approved #7 Fix [login] in acme/app',
    ],
    ['release', { action: 'published', release: { tag_name: 'v3' } }, 'published release v3 in acme/app'],
    [
      'workflow_run',
      { workflow_run: { name: 'CI', head_branch: 'main', conclusion: 'failure' } },
      'ran CI on main in acme/app\nStatus: failure',
    ],
    ['star', { action: 'created' }, 'triggered “star created” in acme/app'],
  ])('describes %s', (eventName, fields, expectedText) => {
    expect(parsePayloadMessage({ ...origin, ...fields }, eventName).plainText).toBe(`kit ${expectedText}`);
  });

  it("keeps a stranger's comment from mentioning or formatting", () => {
    const comment = { body: '@all **look**' };

    const message = parsePayloadMessage({ ...origin, action: 'created', issue, comment }, 'issue_comment');

    expect(message).toMatchObject({ mentionsAll: false, plainText: expect.stringContaining(comment.body) });
  });
});

describe('an alert notification', () => {
  const alert = {
    status: 'firing',
    labels: { alertname: 'DiskFull', severity: 'critical' },
    annotations: { summary: 'Disk is 97% full' },
  };

  it('shows the status, name, severity and summary of each alert', () => {
    const alerts = [alert, { status: 'resolved', labels: { alertname: 'HighLoad' } }];

    expect(formatPayload({ alerts })).toBe(
      '**Firing:** DiskFull · critical\nDisk is 97% full\n\n**Resolved:** HighLoad',
    );
  });

  it('counts the alerts after the tenth', () => {
    expect(formatPayload({ alerts: Array(13).fill(alert) })).toMatch(/And 3 more$/);
  });
});

it('shows an unknown format as JSON', () => {
  expect(formatPayload({ temperature: 21 })).toBe('```\n{\n  "temperature": 21\n}\n```');
});

it('returns storable, non-empty text for any JSON under the known keys', () => {
  const key = fc.constantFrom(
    'text',
    'blocks',
    'attachments',
    'fields',
    'elements',
    'alerts',
    'labels',
    'sender',
    'login',
  );
  const { value } = fc.letrec((getArbitrary) => ({
    value: fc.oneof(
      { maxDepth: 4 },
      fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom('\0', ' ', '\uD800')),
      fc.array(getArbitrary('value'), { maxLength: 3 }),
      fc.dictionary(key, getArbitrary('value'), { maxKeys: 4 }),
    ),
  }));

  const property = fc.property(value, fc.constantFrom('', 'push'), (payload, eventName) => {
    const text = formatPayload(payload, eventName);
    return text.trim() !== '' && text.isWellFormed() && !text.includes('\0');
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
