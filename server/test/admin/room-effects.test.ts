import { describe, expect, it } from 'vitest';

import { listAuditEvents } from '../support/accounts.js';
import { createRoomFixture, createTestRoom, fetchRolesByUserId } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

async function createCrossTeamFixture() {
  const admin = await createAdmin(server);
  const owner = await createUser(server);
  const member = await createUser(server);
  const ownerTeam = (await admin.post('/teams', { name: 'Design', memberIds: [owner.id] })).json();
  const team = (await admin.post('/teams', { name: 'Support', memberIds: [member.id] })).json();
  const room = await createTestRoom(server, owner, { type: 'crossTeam', teamIds: [ownerTeam.id, team.id] });
  return { admin, member, ownerTeam, team, room };
}

describe("deactivating a room's last owner", () => {
  it('promotes a member', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const admin = await createAdmin(server);

    await admin.patch(`/users/${owner.id}`, { active: false });

    expect(await fetchRolesByUserId(member, room)).toMatchObject({ [member.id]: 'owner' });
  });

  it('does not reveal the private room in the audit log', async () => {
    const { room, owner } = await createRoomFixture(server);
    const admin = await createAdmin(server);

    await admin.patch(`/users/${owner.id}`, { active: false });

    expect(JSON.stringify(await listAuditEvents(admin))).not.toContain(room.name);
  });
});

describe('a cross-team room', () => {
  it('loses a member who is removed from the team', async () => {
    const { admin, member, team, room } = await createCrossTeamFixture();

    await admin.patch(`/teams/${team.id}`, { memberIds: [] });

    expect((await member.get(`/rooms/${room.id}`)).statusCode).toBe(403);
  });

  it('stays closed to an admin who joins the team', async () => {
    const { admin, member, team, room } = await createCrossTeamFixture();

    await admin.patch(`/teams/${team.id}`, { memberIds: [member.id, admin.id] });

    expect((await admin.get(`/rooms/${room.id}`)).statusCode).toBe(403);
  });

  it('keeps the members of a deleted team', async () => {
    const { admin, member, ownerTeam, team, room } = await createCrossTeamFixture();

    await admin.delete(`/teams/${team.id}`);

    expect((await member.get(`/rooms/${room.id}`)).json().teamIds).toEqual([ownerTeam.id]);
  });
});
