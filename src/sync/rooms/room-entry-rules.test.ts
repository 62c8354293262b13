import { buildMessage, buildRoomEntry } from '../../../test/fixtures/entities';
import type { Message } from '../../types/messages';
import { addMessageToEntry, applyReadMarker } from './room-entry-rules';

describe('addMessageToEntry', () => {
  it.each<[string, number, number, Partial<Message>]>([
    ["another user's message", 1, 0, {}],
    ['a mention', 1, 1, { mentions: ['user'] }],
    ['@all', 1, 1, { mentionsAll: true }],
    ["the user's own @all", 0, 0, { senderId: 'user', mentionsAll: true }],
    ['a reply', 0, 0, { threadParentId: 'parent' }],
    ['a mention in a reply', 0, 1, { threadParentId: 'parent', mentions: ['user'] }],
    ['a notice', 0, 0, { senderKind: 'system' }],
  ])('counts %s as %i unread and %i mentions', (_name, unreadCount, mentionCount, fields) => {
    expect(addMessageToEntry(buildRoomEntry(), buildMessage(fields), 'user')).toMatchObject({
      unreadCount,
      mentionCount,
    });
  });

  it('stops counting at 100', () => {
    expect(addMessageToEntry(buildRoomEntry({ unreadCount: 100 }), buildMessage(), 'user').unreadCount).toBe(100);
  });
});

describe('applyReadMarker', () => {
  const lastMessage = buildMessage({ sequence: 9 });
  const unreadEntry = buildRoomEntry({ lastMessage, unreadCount: 4, mentionCount: 3, threadMentionCount: 1 });

  it('leaves only thread mentions when the marker reaches the last message', () => {
    expect(applyReadMarker(unreadEntry, { roomId: 'room', sequence: 9 })).toMatchObject({
      unreadCount: 0,
      mentionCount: 1,
    });
  });

  it('shows a read room as unread when the marker moves before the last message', () => {
    expect(applyReadMarker(buildRoomEntry({ lastMessage }), { roomId: 'room', sequence: 8 }).unreadCount).toBe(1);
  });

  it("ignores a thread's marker", () => {
    expect(applyReadMarker(unreadEntry, { roomId: 'room', sequence: 12, threadParentId: 'parent' })).toBe(unreadEntry);
  });
});
