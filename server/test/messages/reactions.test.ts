import { describe, expect, it } from 'vitest';

import { MAX_EMOJI_COUNT } from '../../src/modules/messages/reactions.js';
import { createMessageFixture, fetchMessage } from '../support/messages.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = useTestServer();

function getReactionPath(message: { id: string }, emoji: string) {
  return `/messages/${message.id}/reactions/${encodeURIComponent(emoji)}`;
}

describe('reactions', () => {
  it('are published with the whole message', async () => {
    const { owner, member, message } = await createMessageFixture(server);
    const socket = await connectSocket(server, member);

    await owner.put(getReactionPath(message, '👍'));

    expect((await socket.waitForEvent('reaction.changed')).data).toEqual({
      ...message,
      updatedSequence: 2,
      reactions: [{ emoji: '👍', userIds: [owner.id] }],
    });
  });

  it('are grouped by emoji in order of first use', async () => {
    const { owner, member, message } = await createMessageFixture(server);
    await owner.put(getReactionPath(message, '👍'));
    await owner.put(getReactionPath(message, '🎉'));

    const response = await member.put(getReactionPath(message, '👍'));

    expect(response.json().reactions).toEqual([
      { emoji: '👍', userIds: [owner.id, member.id] },
      { emoji: '🎉', userIds: [owner.id] },
    ]);
  });

  it('count U+2B50 with and without U+FE0F as one star', async () => {
    const { owner, member, message } = await createMessageFixture(server);
    await owner.put(getReactionPath(message, '\u2B50'));

    const response = await member.put(getReactionPath(message, '\u2B50\uFE0F'));

    expect(response.json().reactions).toEqual([{ emoji: '\u2B50', userIds: [owner.id, member.id] }]);
  });

  it.each(['❤️', '1️⃣', '🇳🇿', '👍🏽', '☝🏿', '🏳️‍🌈', '🏋🏻‍♀️', '👩🏻‍❤️‍💋‍👨🏿'])('restore the variation selectors of %s', async (emoji) => {
    const { owner, message } = await createMessageFixture(server);

    const response = await owner.put(getReactionPath(message, emoji.replaceAll('\uFE0F', '')));

    expect(response.json().reactions).toMatchObject([{ emoji }]);
  });

  it('accept the longest emoji sequence', async () => {
    const { owner, message } = await createMessageFixture(server);

    expect((await owner.put(getReactionPath(message, '👩🏻‍❤️‍💋‍👨🏿'))).statusCode).toBe(200);
  });

  it('change nothing when added again', async () => {
    const { owner, message } = await createMessageFixture(server);
    const firstResponse = await owner.put(getReactionPath(message, '👍'));

    const response = await owner.put(getReactionPath(message, '👍'));

    expect(response.json()).toEqual(firstResponse.json());
  });

  it('are removed only for the caller', async () => {
    const { owner, member, message } = await createMessageFixture(server);
    await owner.put(getReactionPath(message, '👍'));
    await member.put(getReactionPath(message, '👍'));

    await owner.delete(getReactionPath(message, '👍'));

    expect((await fetchMessage(owner, message)).reactions).toEqual([{ emoji: '👍', userIds: [member.id] }]);
  });

  it.each(['like', '7', '👍👍'])('refuse "%s"', async (text) => {
    const { owner, message } = await createMessageFixture(server);

    const response = await owner.put(getReactionPath(message, text));

    expect(response.json()).toMatchObject({ status: 400, errors: [{ field: 'emoji' }] });
  });

  it('are limited to 50 different emoji on one message', async () => {
    const { owner, message } = await createMessageFixture(server);
    for (let index = 0; index < MAX_EMOJI_COUNT; index++)
      await owner.put(getReactionPath(message, String.fromCodePoint(0x1f600 + index)));

    const response = await owner.put(getReactionPath(message, '👍'));

    expect(response.json()).toMatchObject({ status: 409, code: 'too_many_reactions' });
  });

  it('cannot be added to a deleted message', async () => {
    const { owner, message } = await createMessageFixture(server);
    await owner.delete(`/messages/${message.id}`);

    expect((await owner.put(getReactionPath(message, '👍'))).json()).toMatchObject({
      status: 409,
      code: 'message_deleted',
    });
  });
});
