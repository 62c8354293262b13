import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

async function createTeamFixture() {
  const admin = await createAdmin(server);
  const member = await createUser(server);
  const team = (await admin.post('/teams', { name: 'Design', memberIds: [member.id] })).json();
  return { admin, member, team };
}

describe('GET /teams', () => {
  it('lists teams by name with their members, including an empty team', async () => {
    const { admin, member } = await createTeamFixture();
    await admin.post('/teams', { name: 'accounts' });

    expect((await member.get('/teams')).json().items).toMatchObject([
      { name: 'accounts', memberIds: [] },
      { name: 'Design', memberIds: [member.id] },
    ]);
  });
});

describe('POST /teams', () => {
  it('adds a repeated member once', async () => {
    const admin = await createAdmin(server);

    const response = await admin.post('/teams', { name: 'Design', memberIds: [admin.id, admin.id.toUpperCase()] });

    expect(response.statusCode).toBe(201);
    expect(response.json().memberIds).toEqual([admin.id]);
  });

  it('returns 409 for an existing name in a different case', async () => {
    const { admin } = await createTeamFixture();

    const response = await admin.post('/teams', { name: ' DESIGN ' });

    expect(response.json()).toMatchObject({ status: 409, code: 'team_name_taken' });
  });

  it('creates nothing when a member id is unknown', async () => {
    const admin = await createAdmin(server);

    const response = await admin.post('/teams', { name: 'Design', memberIds: [crypto.randomUUID()] });

    expect(response.json().errors).toMatchObject([{ field: 'memberIds', code: 'unknown_user' }]);
    expect((await admin.get('/teams')).json().items).toEqual([]);
  });
});

describe('PATCH /teams/:id', () => {
  it('keeps the members when only the name changes', async () => {
    const { admin, member, team } = await createTeamFixture();

    const response = await admin.patch(`/teams/${team.id}`, { name: 'Brand' });

    expect(response.json()).toMatchObject({ name: 'Brand', memberIds: [member.id] });
  });

  it('replaces the member list', async () => {
    const { admin, team } = await createTeamFixture();

    const response = await admin.patch(`/teams/${team.id}`, { memberIds: [admin.id] });

    expect(response.json()).toMatchObject({ name: 'Design', memberIds: [admin.id] });
  });

  it('applies an addition and a removal that are sent concurrently', async () => {
    const { admin, member, team } = await createTeamFixture();

    await Promise.all([
      admin.patch(`/teams/${team.id}`, { addedMemberIds: [admin.id] }),
      admin.patch(`/teams/${team.id}`, { removedMemberIds: [member.id] }),
    ]);

    expect((await admin.get('/teams')).json().items).toMatchObject([{ memberIds: [admin.id] }]);
  });

  it('accepts the addition of an existing member', async () => {
    const { admin, member, team } = await createTeamFixture();

    const response = await admin.patch(`/teams/${team.id}`, { addedMemberIds: [member.id] });

    expect(response.json().memberIds).toEqual([member.id]);
  });

  it("returns 409 for another team's name", async () => {
    const { admin, team } = await createTeamFixture();
    await admin.post('/teams', { name: 'Brand' });

    expect((await admin.patch(`/teams/${team.id}`, { name: 'brand' })).json().code).toBe('team_name_taken');
  });
});

describe('DELETE /teams/:id', () => {
  it('removes the team from the list', async () => {
    const { admin, team } = await createTeamFixture();

    await admin.delete(`/teams/${team.id}`);

    expect((await admin.get('/teams')).json().items).toEqual([]);
  });
});
