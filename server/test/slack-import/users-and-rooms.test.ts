import { beforeEach, describe, expect, it } from 'vitest';

import { runDueJobs } from '../support/jobs.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import {
  createExportFiles,
  createImportFixture,
  createSlackMessage,
  SLACK_CHANNEL,
  SLACK_USERS,
} from '../support/slack-export.js';
import { createUser } from '../support/users.js';

const BEN_EMAIL = 'okri@work.test';

const server = useTestServer();
let fixture: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  fixture = await createImportFixture(server);
});

function importWithFiles(files: Record<string, unknown>) {
  return fixture.importFiles({ ...createExportFiles(), ...files });
}

function importWithBen(fields: object) {
  return importWithFiles({ 'users.json': [SLACK_USERS[0], { ...SLACK_USERS[1], ...fields }] });
}

function importDirectConversation(members: string[]) {
  return importWithFiles({
    'dms.json': [{ id: 'D1', members }],
    'D1/2023-11-14.json': [createSlackMessage(0, 'Psst')],
  });
}

describe('an imported user', () => {
  it('is matched to an account by email, ignoring case', async () => {
    await fixture.importMessages(createSlackMessage(0, 'Hello', { user: 'UADA' }));

    expect(await fixture.fetchMessages()).toMatchObject([{ senderId: fixture.ada.id }]);
  });

  it('gets no magic link before being invited', async () => {
    await fixture.importFiles();

    await server.anonymous.post('/auth/magic', { email: BEN_EMAIL });
    await runDueJobs(server);

    expect(server.mailer.sentMails).toEqual([]);
  });

  it('does not count as the remaining admin', async () => {
    await fixture.importFiles();
    await fixture.ada.patch(`/users/${(await fixture.fetchUser(BEN_EMAIL)).id}`, { role: 'admin' });

    expect((await fixture.ada.patch(`/users/${fixture.ada.id}`, { role: 'member' })).json().code).toBe('last_admin');
  });

  it('is deactivated if they were in Slack', async () => {
    await importWithBen({ deleted: true });

    expect(await fixture.fetchUser(BEN_EMAIL)).toMatchObject({ active: false });
  });

  it('gets the address that an earlier export lacked', async () => {
    await importWithBen({ profile: {} });
    const { id } = await fixture.fetchUser('uben@slack.invalid');

    await fixture.importFiles();

    expect(await fixture.fetchUser(BEN_EMAIL)).toMatchObject({ id });
  });

  it('is named from their message if users.json lacks them', async () => {
    await fixture.importMessages(
      createSlackMessage(0, 'Hi', { user: 'UGUEST', user_profile: { real_name: 'Kit Vale' } }),
    );

    expect(await fixture.fetchUser('uguest@slack.invalid')).toMatchObject({ displayName: 'Kit Vale', active: false });
  });
});

describe('an imported conversation', () => {
  it('is a private group if it was a private channel', async () => {
    await importWithFiles({ 'groups.json': [{ ...SLACK_CHANNEL, id: 'G1', name: 'hiring' }] });

    expect(await fixture.fetchRoom('hiring')).toMatchObject({ type: 'group', memberCount: 2, role: 'owner' });
  });

  it('keeps its topic and stays archived', async () => {
    const channel = { ...SLACK_CHANNEL, members: [], is_archived: true, topic: { value: 'Q&amp;A' } };

    await importWithFiles({ 'channels.json': [channel] });

    expect(await fixture.fetchRoom()).toMatchObject({ archived: true, topic: 'Q&A' });
  });

  it('is a direct room if it was a direct message', async () => {
    await importDirectConversation(['UADA', 'UBEN']);

    expect(await fixture.fetchMessages(null)).toMatchObject([{ text: 'Psst' }]);
  });

  it('is a private group if it was a direct message to oneself', async () => {
    await importDirectConversation(['UADA', 'UADA']);

    expect(await fixture.fetchRoom('Slack: Ada Byron')).toMatchObject({ type: 'group', memberCount: 1 });
  });

  it('is not written into an existing channel of the same name', async () => {
    await createTestRoom(server, fixture.ada, { type: 'channel', name: 'General' });

    const { warnings } = await fixture.importFiles();

    expect(await fixture.fetchMessages('General')).toEqual([]);
    expect(await fixture.fetchMessages('general-slack')).toMatchObject([{ text: 'Hello' }]);
    expect(warnings).toEqual(["#general already exists, so Slack's became #general-slack"]);
  });

  it('is not written into an existing direct room', async () => {
    const ben = await createUser(server, { displayName: 'Ben Okri', email: BEN_EMAIL });
    await createTestRoom(server, fixture.ada, { type: 'direct', memberIds: [ben.id] });

    await importDirectConversation(['UADA', 'UBEN']);

    expect(await fixture.fetchMessages(null)).toEqual([]);
    expect(await fixture.fetchMessages('Slack: Ada Byron, Ben Okri')).toMatchObject([{ text: 'Psst' }]);
  });

  it('is not created again after its owner deleted it', async () => {
    await fixture.importFiles();
    await fixture.ada.delete(`/rooms/${(await fixture.fetchRoom()).id}`);

    await fixture.importFiles();

    expect(await fixture.fetchRooms()).toEqual([]);
  });
});
