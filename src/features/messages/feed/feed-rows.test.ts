import { buildMessage, buildOutboxItem } from '../../../../test/fixtures/entities';
import type { Message } from '../../../types/messages';
import { buildFeedRows, findSequenceAtRow } from './feed-rows';

const pendingMessage = { ...buildOutboxItem({ clientTempId: 'temp' }), payload: { text: 'hello' } };
const getLocalTime = (day: number, hour: number, minute: number) => new Date(2027, 0, day, hour, minute).toISOString();

function buildMessageRows(messageFields: Partial<Message>[], options?: Partial<Parameters<typeof buildFeedRows>[0]>) {
  const messages = messageFields.map((fields, index) => buildMessage({ sequence: index + 1, ...fields }));
  const rows = buildFeedRows({ messages, pendingMessages: [], hasOlder: false, currentUserId: 'me', ...options });
  return rows.filter((row) => row.type !== 'start');
}

describe('buildFeedRows', () => {
  it("groups one sender's messages within five minutes", () => {
    const rows = buildMessageRows([{ createdAt: getLocalTime(4, 9, 0) }, { createdAt: getLocalTime(4, 9, 5) }]);

    expect(rows).toMatchObject([
      { isGroupStart: true, isGroupEnd: false },
      { isGroupStart: false, isGroupEnd: true },
    ]);
  });

  it.each<[string, Partial<Message>]>([
    ['after six minutes', { createdAt: getLocalTime(4, 9, 6) }],
    ['for another sender', { senderId: 'me' }],
    ['for a notice', { senderKind: 'system' }],
    ['for a deleted message', { deletedAt: getLocalTime(4, 10, 0) }],
  ])('starts a new group %s', (_name, fields) => {
    const createdAt = getLocalTime(4, 9, 0);

    expect(buildMessageRows([{ createdAt }, { createdAt, ...fields }])[1]).toMatchObject({ isGroupStart: true });
  });

  it('starts a day and a group at local midnight', () => {
    const rows = buildMessageRows([{ createdAt: getLocalTime(4, 23, 59) }, { createdAt: getLocalTime(5, 0, 0) }]);

    expect(rows[1]).toMatchObject({ isDayStart: true, isGroupStart: true });
  });

  it('skips own messages and notices when it marks the first unread row', () => {
    const rows = buildMessageRows([{}, { senderId: 'me' }, { senderKind: 'system' }, {}, {}], {
      unreadAfterSequence: 1,
    });

    expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false, false, true, false]);
  });

  it('keeps the key of a pending message after its delivery', () => {
    const [pendingRow] = buildMessageRows([], { pendingMessages: [pendingMessage] });
    const [deliveredRow] = buildMessageRows([{ senderId: 'me', clientTempId: 'temp' }]);

    expect(deliveredRow.key).toBe(pendingRow.key);
  });

  it('changes no existing row when an older page is added', () => {
    const rows = buildMessageRows([{ sequence: 2 }, { sequence: 3 }], { hasOlder: true });

    expect(buildMessageRows([{}, {}, {}]).slice(-rows.length)).toEqual(rows);
  });
});

describe('findSequenceAtRow', () => {
  const rows = buildMessageRows([{}, {}], { pendingMessages: [pendingMessage] });

  it('returns the last delivered sequence for a pending row', () => {
    expect(findSequenceAtRow(rows, 'temp')).toBe(2);
  });

  it('returns 0 while no row is visible', () => {
    expect(findSequenceAtRow(rows, undefined)).toBe(0);
  });
});
