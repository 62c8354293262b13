import { describe, expect, it } from 'vitest';

import { fetchNoticeTexts } from '../support/messages.js';
import { createRoomFixture, createTestRoom, fetchRolesByUserId, fetchRoomEntry } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createUser, deactivateUser } from '../support/users.js';

const server = useTestServer();

describe('adding members', () => {
  it.each([
    ['channel', 200],
    ['group', 403],
  ] as const)("by a %s's ordinary member is answered with %i", async (type, expectedStatus) => {
    const { room, member, outsider } = await createRoomFixture(server, { type });

    const response = await member.put(`/rooms/${room.id}/members/${outsider.id}`);

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('posts one notice that names only the newcomers', async () => {
    const { room, owner, member, outsider } = await createRoomFixture(server);
    const newcomer = await createUser(server, { displayName: '*Tom* Reyes' });

    await owner.post(`/rooms/${room.id}/members`, { userIds: [member.id, outsider.id, newcomer.id] });

    expect(await fetchNoticeTexts(owner, room)).toEqual(['Maya Lind added Priya Nair and *Tom* Reyes']);
  });

  it('shortens the notice for many newcomers', async () => {
    const { room, owner } = await createRoomFixture(server);
    const newcomers = await Promise.all([...'ABCDEFG'].map((displayName) => createUser(server, { displayName })));

    await owner.post(`/rooms/${room.id}/members`, { userIds: newcomers.map((user) => user.id) });

    expect(await fetchNoticeTexts(owner, room)).toEqual(['Maya Lind added A, B, C, D, E and 2 more']);
  });

  it('raises memberCount', async () => {
    const { room, owner, outsider } = await createRoomFixture(server);

    await owner.put(`/rooms/${room.id}/members/${outsider.id}`);

    expect((await fetchRoomEntry(owner, room)).memberCount).toBe(3);
  });

  it('refuses a deactivated user', async () => {
    const { room, owner, outsider } = await createRoomFixture(server);
    await deactivateUser(server, outsider);

    const response = await owner.put(`/rooms/${room.id}/members/${outsider.id}`);

    expect(response.json()).toMatchObject({ status: 400, code: 'unknown_user' });
  });
});

describe('removing a member', () => {
  it('takes the room off their list', async () => {
    const { room, member } = await createRoomFixture(server);

    await member.delete(`/rooms/${room.id}/members/${member.id}`);

    expect((await member.get('/rooms')).json().items).toEqual([]);
  });

  it('lowers memberCount', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await owner.delete(`/rooms/${room.id}/members/${member.id}`);

    expect((await fetchRoomEntry(owner, room)).memberCount).toBe(1);
  });

  it('posts a notice', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await owner.delete(`/rooms/${room.id}/members/${member.id}`);

    expect(await fetchNoticeTexts(owner, room)).toEqual(['Maya Lind removed Jonas Weber']);
  });

  it('is refused to an ordinary member', async () => {
    const { room, owner, member } = await createRoomFixture(server, { type: 'channel' });

    const response = await member.delete(`/rooms/${room.id}/members/${owner.id}`);

    expect(response.statusCode).toBe(403);
  });
});

describe('ownership', () => {
  it('is granted by an owner', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await owner.put(`/rooms/${room.id}/members/${member.id}`, { role: 'owner' });

    expect((await fetchRoomEntry(member, room)).role).toBe('owner');
  });

  it('cannot be granted by a leaving member who names a successor', async () => {
    const colleague = await createUser(server);
    const { room, member } = await createRoomFixture(server, { memberIds: [colleague.id] });

    const response = await member.delete(`/rooms/${room.id}/members/${member.id}?successorId=${colleague.id}`);

    expect(response.statusCode).toBe(403);
  });

  it('passes to the longest-standing member when the last owner is deactivated', async () => {
    const { room, owner, member, outsider } = await createRoomFixture(server);
    await owner.put(`/rooms/${room.id}/members/${outsider.id}`);

    await deactivateUser(server, owner);

    expect(await fetchRolesByUserId(member, room)).toMatchObject({ [member.id]: 'owner', [outsider.id]: 'member' });
  });

  it('skips an imported member who cannot sign in yet', async () => {
    const [owner, member] = [await createUser(server), await createUser(server)];
    const importedUser = await createUser(server, { claimed: false });
    const room = await createTestRoom(server, owner, { memberIds: [importedUser.id] });
    await owner.put(`/rooms/${room.id}/members/${member.id}`);

    await deactivateUser(server, owner);

    expect((await fetchRoomEntry(member, room)).role).toBe('owner');
  });

  it('passes to the first user who joins a channel with no active member', async () => {
    const [creator, newcomer] = [await createUser(server), await createUser(server)];
    const room = await createTestRoom(server, creator, { type: 'channel' });
    await deactivateUser(server, creator);

    await newcomer.put(`/rooms/${room.id}/members/${newcomer.id}`);

    expect((await fetchRoomEntry(newcomer, room)).role).toBe('owner');
  });
});

describe('the last owner', () => {
  it('cannot leave without a successor', async () => {
    const { room, owner } = await createRoomFixture(server);

    const response = await owner.delete(`/rooms/${room.id}/members/${owner.id}`);

    expect(response.json()).toMatchObject({ status: 409, code: 'last_owner' });
  });

  it('cannot step down', async () => {
    const { room, owner } = await createRoomFixture(server);

    const response = await owner.put(`/rooms/${room.id}/members/${owner.id}`, { role: 'member' });

    expect(response.json()).toMatchObject({ status: 409, code: 'last_owner' });
  });

  it('leaves by naming a successor', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await owner.delete(`/rooms/${room.id}/members/${owner.id}?successorId=${member.id}`);

    expect(await fetchRolesByUserId(member, room)).toEqual({ [member.id]: 'owner' });
  });

  it('cannot name a deactivated successor', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    await deactivateUser(server, member);

    const response = await owner.delete(`/rooms/${room.id}/members/${owner.id}?successorId=${member.id}`);

    expect(response.json()).toMatchObject({ status: 409, code: 'last_owner' });
  });

  it('stays when two owners leave at the same time', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    await owner.put(`/rooms/${room.id}/members/${member.id}`, { role: 'owner' });

    const responses = await Promise.all(
      [owner, member].map((user) => user.delete(`/rooms/${room.id}/members/${user.id}`)),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 409]);
  });
});
