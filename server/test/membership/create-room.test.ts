import { describe, expect, it } from 'vitest';

import { sendTestMessage } from '../support/messages.js';
import { createRoomFixture, fetchRolesByUserId } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

describe('creating a room', () => {
  it('makes the creator its owner and adds each listed user once', async () => {
    const [creator, colleague] = [await createUser(server), await createUser(server)];

    const response = await creator.post('/rooms', {
      type: 'group',
      name: 'Hiring',
      memberIds: [colleague.id, colleague.id, creator.id],
    });

    expect(response.statusCode).toBe(201);
    expect(await fetchRolesByUserId(creator, response.json())).toEqual({
      [creator.id]: 'owner',
      [colleague.id]: 'member',
    });
  });

  it("drops a # typed before a channel's name", async () => {
    const creator = await createUser(server);

    const response = await creator.post('/rooms', { type: 'channel', name: ' # design ' });

    expect(response.json().name).toBe('design');
  });

  it('refuses a channel name that differs from another only in case', async () => {
    const { owner } = await createRoomFixture(server, { type: 'channel', name: 'Équipe' });

    const response = await owner.post('/rooms', { type: 'channel', name: 'équipe' });

    expect(response.json()).toMatchObject({ status: 409, code: 'channel_name_taken' });
  });

  it("does not reveal a private room's name through a conflict", async () => {
    const { outsider } = await createRoomFixture(server, { type: 'group', name: 'merger' });

    const response = await outsider.post('/rooms', { type: 'channel', name: 'merger' });

    expect(response.statusCode).toBe(201);
  });

  it.each([
    ['a missing name', { type: 'group' }, 'name'],
    ['a name of only #', { type: 'channel', name: '#' }, 'name'],
    ['a name of 81 characters', { type: 'group', name: 'a'.repeat(81) }, 'name'],
    ['an unknown type', { type: 'forum', name: 'a' }, 'type'],
    ['an unknown member', { type: 'group', name: 'a', memberIds: [crypto.randomUUID()] }, 'memberIds'],
    ['a direct room with no one else', { type: 'direct' }, 'memberIds'],
    ['teams on a group', { type: 'group', name: 'a', teamIds: [crypto.randomUUID()] }, 'teamIds'],
    ['a cross-team room without teams', { type: 'crossTeam', name: 'a' }, 'teamIds'],
    ['unknown teams', { type: 'crossTeam', name: 'a', teamIds: [crypto.randomUUID(), crypto.randomUUID()] }, 'teamIds'],
  ])('names the field for %s', async (_description, body, field) => {
    const creator = await createUser(server);

    const response = await creator.post('/rooms', body);

    expect(response.json()).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

describe('a direct room', () => {
  it('is reopened by the other member', async () => {
    const { room, owner: creator, member } = await createRoomFixture(server, { type: 'direct' });

    const response = await member.post('/rooms', { type: 'direct', memberIds: [creator.id] });

    expect(response.statusCode).toBe(200);
    expect(response.json().id).toBe(room.id);
  });

  it('is created once when both members open it at the same time', async () => {
    const [first, second] = [await createUser(server), await createUser(server)];

    const responses = await Promise.all([
      first.post('/rooms', { type: 'direct', memberIds: [second.id] }),
      second.post('/rooms', { type: 'direct', memberIds: [first.id] }),
    ]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 201]);
    expect(responses[0].json().id).toBe(responses[1].json().id);
  });

  it('is reopened after the other member was deactivated', async () => {
    const { room, owner: creator, member } = await createRoomFixture(server, { type: 'direct' });
    await (await createAdmin(server)).patch(`/users/${member.id}`, { active: false });

    const response = await creator.post('/rooms', { type: 'direct', memberIds: [member.id] });

    expect(response.json().id).toBe(room.id);
  });

  it.each([
    [8, 201],
    [9, 400],
  ])('with %i members is answered with %i', async (memberCount, expectedStatus) => {
    const users = await Promise.all(Array.from({ length: memberCount }, () => createUser(server)));

    const response = await users[0].post('/rooms', { type: 'direct', memberIds: users.map((user) => user.id) });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('gives its creator none of the rights of an owner', async () => {
    const { room, owner: creator, member } = await createRoomFixture(server, { type: 'direct' });
    const message = await sendTestMessage(member, room);

    const responses = [
      await creator.patch(`/rooms/${room.id}`, { archived: true }),
      await creator.delete(`/rooms/${room.id}`),
      await creator.delete(`/messages/${message.id}`),
    ];

    expect(responses.map((response) => response.statusCode)).toEqual([403, 403, 403]);
  });

  it('has fixed members', async () => {
    const { room, member, outsider } = await createRoomFixture(server, { type: 'direct' });

    const responses = [
      await member.put(`/rooms/${room.id}/members/${outsider.id}`),
      await member.delete(`/rooms/${room.id}/members/${member.id}`),
    ];

    expect(responses.map((response) => response.statusCode)).toEqual([403, 403]);
  });
});
