import { buildMessage, buildOutboxItem } from '../../../test/fixtures/entities';
import { overlayMessage, selectQueuedSends } from './message-overlay';

const message = buildMessage({ reactions: [{ emoji: '👍', userIds: ['user'] }] });

function overlayItem(kind: string, payload: object) {
  return overlayMessage(message, [buildOutboxItem({ kind, payload: { messageId: message.id, ...payload } })], 'user');
}

it('shows the text of a queued edit', () => {
  expect(overlayItem('message.edit', { text: 'edited' })).toMatchObject({
    text: 'edited',
    pendingEdit: { attempts: 0 },
  });
});

it('shows a queued delete as deleted', () => {
  expect(overlayItem('message.delete', {})).toMatchObject({ text: '', deletedAt: expect.any(String) });
});

it('adds a queued reaction', () => {
  expect(overlayItem('reaction.set', { emoji: '🎉', isSet: true }).reactions).toContainEqual({
    emoji: '🎉',
    userIds: ['user'],
  });
});

it('counts a queued reaction once when its event has already arrived', () => {
  expect(overlayItem('reaction.set', { emoji: '👍', isSet: true }).reactions).toEqual(message.reactions);
});

it('removes an emoji with its last user', () => {
  expect(overlayItem('reaction.set', { emoji: '👍', isSet: false }).reactions).toEqual([]);
});

it("returns the same object for another message's item", () => {
  expect(overlayItem('message.delete', { messageId: 'other-message' })).toBe(message);
});

it('lists a queued reply in its thread and not in the feed', () => {
  const reply = buildOutboxItem({ payload: { text: 'reply', threadParentId: 'parent' } });

  expect(selectQueuedSends([reply], 'parent')).toEqual([reply]);
  expect(selectQueuedSends([reply])).toEqual([]);
});
