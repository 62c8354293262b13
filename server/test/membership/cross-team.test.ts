import { describe, expect, it } from 'vitest';

import { createTeam } from '../../src/modules/teams/create-team.js';
import { createTestRoom, fetchRolesByUserId } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

/** Creates a room of two one-person teams, owned by the designer. */
async function createCrossTeamFixture() {
  const [admin, designer, engineer] = [await createAdmin(server), await createUser(server), await createUser(server)];
  const designTeam = await createTeam(server.context, admin, { name: 'Design', memberIds: [designer.id] });
  const engineeringTeam = await createTeam(server.context, admin, { name: 'Engineering', memberIds: [engineer.id] });
  const room = await createTestRoom(server, designer, {
    type: 'crossTeam',
    teamIds: [designTeam.id, engineeringTeam.id],
  });
  const setTeamMembers = (team: { id: string }, users: { id: string }[]) =>
    admin.patch(`/teams/${team.id}`, { memberIds: users.map((user) => user.id) });
  const fetchSuggestedIds = async () => (await designer.get(`/rooms/${room.id}/member-suggestions`)).json().items;
  return { room, admin, designer, engineer, designTeam, engineeringTeam, setTeamMembers, fetchSuggestedIds };
}

describe('a cross-team room', () => {
  it('starts with the members of its teams', async () => {
    const { room, designer, engineer } = await createCrossTeamFixture();

    expect(await fetchRolesByUserId(designer, room)).toEqual({ [designer.id]: 'owner', [engineer.id]: 'member' });
  });

  it('loses a member who leaves their team', async () => {
    const { room, engineer, engineeringTeam, setTeamMembers } = await createCrossTeamFixture();

    await setTeamMembers(engineeringTeam, []);

    expect((await engineer.get(`/rooms/${room.id}`)).statusCode).toBe(403);
  });

  it('keeps a member who is still in another of its teams', async () => {
    const { room, designer, engineer, designTeam, engineeringTeam, setTeamMembers } = await createCrossTeamFixture();
    await setTeamMembers(designTeam, [designer, engineer]);

    await setTeamMembers(engineeringTeam, []);

    expect((await engineer.get(`/rooms/${room.id}`)).statusCode).toBe(200);
  });

  it('keeps a member who was added singly when a team changes', async () => {
    const { room, designer, engineeringTeam, setTeamMembers } = await createCrossTeamFixture();
    const guest = await createUser(server);
    await designer.put(`/rooms/${room.id}/members/${guest.id}`);

    await setTeamMembers(engineeringTeam, []);

    expect((await guest.get(`/rooms/${room.id}`)).statusCode).toBe(200);
  });

  it('keeps its last owner when they leave their team', async () => {
    const { room, designer, designTeam, setTeamMembers } = await createCrossTeamFixture();

    await setTeamMembers(designTeam, []);

    expect(await fetchRolesByUserId(designer, room)).toMatchObject({ [designer.id]: 'owner' });
  });

  it("keeps a deleted team's members", async () => {
    const { room, admin, designer, engineer, designTeam, engineeringTeam, setTeamMembers } =
      await createCrossTeamFixture();

    await admin.delete(`/teams/${engineeringTeam.id}`);
    await setTeamMembers(designTeam, [designer]);

    expect((await engineer.get(`/rooms/${room.id}`)).json().teamIds).toEqual([designTeam.id]);
  });
});

describe("a user who joins a cross-team room's team later", () => {
  it('gets no access, even as an admin', async () => {
    const { room, admin, engineer, engineeringTeam, setTeamMembers } = await createCrossTeamFixture();

    await setTeamMembers(engineeringTeam, [engineer, admin]);

    expect((await admin.get(`/rooms/${room.id}`)).statusCode).toBe(403);
  });

  it('is suggested to the owners', async () => {
    const { admin, engineer, engineeringTeam, setTeamMembers, fetchSuggestedIds } = await createCrossTeamFixture();

    await setTeamMembers(engineeringTeam, [engineer, admin]);

    expect(await fetchSuggestedIds()).toEqual([admin.id]);
  });

  it('is no longer suggested once dismissed', async () => {
    const { room, admin, designer, engineer, engineeringTeam, setTeamMembers, fetchSuggestedIds } =
      await createCrossTeamFixture();
    await setTeamMembers(engineeringTeam, [engineer, admin]);

    await designer.delete(`/rooms/${room.id}/member-suggestions/${admin.id}`);

    expect(await fetchSuggestedIds()).toEqual([]);
  });
});

describe('a team member who leaves a cross-team room', () => {
  it('is not suggested again', async () => {
    const { room, engineer, fetchSuggestedIds } = await createCrossTeamFixture();

    await engineer.delete(`/rooms/${room.id}/members/${engineer.id}`);

    expect(await fetchSuggestedIds()).toEqual([]);
  });
});
