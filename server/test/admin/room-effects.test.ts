import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { teamMembers, teams } from '../../src/db/schema/teams.js';
import { listAuditEvents } from '../support/accounts.js';
import { runDueJobs } from '../support/jobs.js';
import { createRoomFixture, createTestRoom, deleteNextWrittenRoom, fetchRolesByUserId } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Ends the next request before its first room transaction, as if its process had died. */
function failNextRoomWrite() {
  vi.spyOn(server.context.roomWriteQueue, 'run').mockRejectedValueOnce(new Error('The process was killed'));
}

function countBlockedQueries() {
  return server.database.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);
}

async function createCrossTeamFixture() {
  const admin = await createAdmin(server);
  const owner = await createUser(server);
  const member = await createUser(server);
  const ownerTeam = (await admin.post('/teams', { name: 'Design', memberIds: [owner.id] })).json();
  const team = (await admin.post('/teams', { name: 'Support', memberIds: [member.id] })).json();
  const room = await createTestRoom(server, owner, { type: 'crossTeam', teamIds: [ownerTeam.id, team.id] });
  return { admin, owner, member, ownerTeam, team, room };
}

describe("deactivating a room's last owner", () => {
  it('promotes a member', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const admin = await createAdmin(server);

    await admin.patch(`/users/${owner.id}`, { active: false });

    expect(await fetchRolesByUserId(member, room)).toMatchObject({ [member.id]: 'owner' });
  });

  it('promotes a member through a job if the request ends after its commit', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const admin = await createAdmin(server);
    failNextRoomWrite();
    expect((await admin.patch(`/users/${owner.id}`, { active: false })).statusCode).toBe(500);

    await runDueJobs(server);

    expect(await fetchRolesByUserId(member, room)).toMatchObject({ [member.id]: 'owner' });
  });

  it('promotes a member when another of their rooms is deleted at the same time', async () => {
    const { owner, member } = await createRoomFixture(server);
    await createTestRoom(server, owner, { memberIds: [member.id] });
    const admin = await createAdmin(server);
    deleteNextWrittenRoom(server);

    await admin.patch(`/users/${owner.id}`, { active: false });

    expect((await member.get('/rooms')).json().items).toMatchObject([{ role: 'owner' }]);
  });

  it('promotes a deactivated member once they are reactivated', async () => {
    const { room, owner, member } = await createRoomFixture(server, { type: 'channel' });
    const admin = await createAdmin(server);
    await admin.patch(`/users/${member.id}`, { active: false });
    await admin.patch(`/users/${owner.id}`, { active: false });

    await admin.patch(`/users/${member.id}`, { active: true });

    expect(await fetchRolesByUserId(admin, room)).toMatchObject({ [member.id]: 'owner' });
  });

  it('gives their direct room no owner', async () => {
    const { room, owner, member } = await createRoomFixture(server, { type: 'direct' });
    const admin = await createAdmin(server);

    await admin.patch(`/users/${owner.id}`, { active: false });

    expect(await fetchRolesByUserId(member, room)).toMatchObject({ [member.id]: 'member' });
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

  it('loses that member through a job if the request ends after its commit', async () => {
    const { admin, member, team, room } = await createCrossTeamFixture();
    failNextRoomWrite();
    expect((await admin.patch(`/teams/${team.id}`, { memberIds: [] })).statusCode).toBe(500);

    await runDueJobs(server);

    expect((await member.get(`/rooms/${room.id}`)).statusCode).toBe(403);
  });

  it('is created without a user who leaves the team at the same time', async () => {
    const { owner, member, ownerTeam, team } = await createCrossTeamFixture();

    const { roomCreation } = await server.database.transaction(async (teamUpdate) => {
      await teamUpdate.select().from(teams).where(eq(teams.id, team.id)).for('no key update');
      await teamUpdate.delete(teamMembers).where(eq(teamMembers.userId, member.id));
      const roomCreation = createTestRoom(server, owner, { type: 'crossTeam', teamIds: [ownerTeam.id, team.id] });
      await expect.poll(countBlockedQueries).toBe(1);
      return { roomCreation };
    });

    expect(await fetchRolesByUserId(owner, await roomCreation)).toEqual({ [owner.id]: 'owner' });
  });

  it('stays closed to an admin who joins the team', async () => {
    const { admin, member, team, room } = await createCrossTeamFixture();

    await admin.patch(`/teams/${team.id}`, { memberIds: [member.id, admin.id] });

    expect((await admin.get(`/rooms/${room.id}`)).statusCode).toBe(403);
  });

  it("keeps a deleted team's members when its other team changes before the deletion is applied", async () => {
    const { admin, member, ownerTeam, team, room } = await createCrossTeamFixture();
    failNextRoomWrite();
    await admin.delete(`/teams/${team.id}`);

    await admin.patch(`/teams/${ownerTeam.id}`, { name: 'Brand' });

    expect((await member.get(`/rooms/${room.id}`)).json().teamIds).toEqual([ownerTeam.id]);
  });

  it('keeps the members of a deleted team', async () => {
    const { admin, member, ownerTeam, team, room } = await createCrossTeamFixture();

    await admin.delete(`/teams/${team.id}`);

    expect((await member.get(`/rooms/${room.id}`)).json().teamIds).toEqual([ownerTeam.id]);
  });
});
