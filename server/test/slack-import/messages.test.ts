import { beforeEach, describe, expect, it } from 'vitest';

import { runRetention } from '../../src/modules/retention/run-retention.js';
import { IMPORT_BATCH_SIZE } from '../../src/modules/slack-import/read-messages.js';
import { createTestBot, fetchBotRuns } from '../support/bots.js';
import { fetchMessage, sendTestMessage } from '../support/messages.js';
import { useTestServer } from '../support/server.js';
import { createExportFiles, createImportFixture, createSlackMessage, createTs } from '../support/slack-export.js';
import { createSession } from '../support/users.js';

const server = useTestServer();
let fixture: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  fixture = await createImportFixture(server);
});

const createFullBatch = (fields?: object) =>
  Array.from({ length: IMPORT_BATCH_SIZE + 1 }, (_, index) => createSlackMessage(index, 'Hello', fields));

describe('an imported message', () => {
  it('keeps its original times', async () => {
    await fixture.importMessages(createSlackMessage(0, 'Hello', { edited: { ts: createTs(10) } }));

    expect(await fixture.fetchMessages()).toMatchObject([
      { createdAt: '2023-11-14T22:13:20.000Z', editedAt: '2023-11-14T22:13:30.000Z' },
    ]);
  });

  it('is ordered by its time, not by its index in the file', async () => {
    await fixture.importMessages(createSlackMessage(1, 'Second'), createSlackMessage(0, 'First'));

    expect(await fixture.fetchMessages()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  it('is found by search', async () => {
    await fixture.importMessages(createSlackMessage(0, 'The kingfisher budget'));

    expect((await fixture.ada.get('/search/messages', { query: 'kingfisher' })).json().items).toHaveLength(1);
  });

  it('mentions the matched account', async () => {
    await fixture.importMessages(createSlackMessage(0, 'Hi <@UADA>, see <#CGENERAL|>'));

    expect(await fixture.fetchMessages()).toMatchObject([
      { plainText: 'Hi @Ada Byron, see #general', mentions: [fixture.ada.id] },
    ]);
  });

  it('keeps its reactions, except those with a custom emoji', async () => {
    const reactions = ['+1::skin-tone-4', 'thinking_face', 'partyparrot'].map((name) => ({ name, users: ['UADA'] }));

    const { counts } = await fixture.importMessages(createSlackMessage(0, 'Hello', { reactions }));

    expect(await fixture.fetchMessages()).toMatchObject([{ reactions: [{ emoji: '👍🏽' }, { emoji: '🤔' }] }]);
    expect(counts).toMatchObject({ reactions: 2, skippedReactions: 1 });
  });

  it("links to its files without the export's access token", async () => {
    const file = { name: 'plan.pdf', permalink: 'https://slack.test/F1', url_private: 'https://slack.test/F1?t=xoxe' };

    await fixture.importMessages(createSlackMessage(0, '', { files: [file] }));

    expect(await fixture.fetchMessages()).toMatchObject([{ text: '[plan.pdf](<https://slack.test/F1>)' }]);
  });

  it("keeps a file name that holds Slack's control characters", async () => {
    const file = { name: 'v1 -> v2 <draft>.pdf', permalink: 'https://slack.test/F1' };

    await fixture.importMessages(createSlackMessage(0, '', { files: [file] }));

    expect(await fixture.fetchMessages()).toMatchObject([{ plainText: file.name }]);
  });

  it("shows a bot's name and the text of its card", async () => {
    const fields = { user: undefined, bot_id: 'B1', username: 'CI', attachments: [{ title: 'Build passed' }] };

    await fixture.importMessages(createSlackMessage(0, '', fields));

    expect(await fixture.fetchMessages()).toMatchObject([
      { senderKind: 'bot', senderName: 'CI', plainText: 'Build passed' },
    ]);
  });
});

describe('an imported thread', () => {
  it('keeps its replies across batches', async () => {
    await fixture.importMessages(...createFullBatch({ thread_ts: createTs(0) }));

    const ben = await fixture.fetchUser('okri@work.test');
    expect(await fixture.fetchMessages()).toMatchObject([{ replyCount: IMPORT_BATCH_SIZE, replierIds: [ben.id] }]);
  });

  it('keeps its replies under a deleted parent', async () => {
    await fixture.importMessages(
      createSlackMessage(0, 'This message was deleted.', { subtype: 'tombstone', user: 'USLACKBOT' }),
      createSlackMessage(1, 'Reply', { thread_ts: createTs(0) }),
    );

    expect(await fixture.fetchMessages()).toMatchObject([{ text: '', deletedAt: expect.any(String), replyCount: 1 }]);
  });

  it('becomes top-level messages if the export lacks its parent', async () => {
    await fixture.importMessages(createSlackMessage(1, 'Reply', { thread_ts: createTs(0) }));

    expect(await fixture.fetchMessages()).toMatchObject([{ text: 'Reply', threadParentId: null }]);
  });
});

describe('the import', () => {
  it('counts what it skips', async () => {
    const notice = createSlackMessage(0, 'joined', { subtype: 'channel_join' });

    const { counts } = await fixture.importMessages(notice, createSlackMessage(1, ' '), { text: 'No ts' });

    expect(counts).toMatchObject({ notices: 1, emptyMessages: 1, malformedMessages: 1 });
  });

  it('leaves everything read', async () => {
    await fixture.importMessages(createSlackMessage(0, '<!channel> <@UADA>'));

    expect(await fixture.fetchRoom()).toMatchObject({ unreadCount: 0, mentionCount: 0 });
  });

  it('notifies no one', async () => {
    await fixture.importMessages(createSlackMessage(0, '<!channel> <@UADA>'));

    expect((await fixture.ada.get('/notifications')).json().items).toEqual([]);
  });

  it('triggers no bot', async () => {
    await fixture.importFiles();
    const bot = await createTestBot(fixture.ada, [await fixture.fetchRoom()]);

    await fixture.importMessages(createSlackMessage(1, '/echo hello'));

    expect(await fetchBotRuns(fixture.ada, bot)).toEqual([]);
  });
});

describe('a repeated import', () => {
  it('adds only the new messages', async () => {
    await fixture.importFiles();

    await fixture.importMessages(createSlackMessage(0, 'Hello'), createSlackMessage(1, 'Later'));

    expect(await fixture.fetchMessages()).toMatchObject([{ text: 'Hello' }, { text: 'Later' }]);
  });

  it('adds a reply to a thread of the earlier import', async () => {
    await fixture.importFiles();
    const [parent] = await fixture.fetchMessages();

    await fixture.importMessages(createSlackMessage(1, 'Reply', { thread_ts: createTs(0) }));

    expect((await fetchMessage(fixture.ada, parent)).replyCount).toBe(1);
  });

  it('continues an interrupted one', async () => {
    const files = createExportFiles(createFullBatch());
    await expect(fixture.importFiles({ ...files, 'general/2023-11-15.json': '[{' })).rejects.toThrow();

    const { counts } = await fixture.importFiles(files);

    expect(counts).toMatchObject({ messages: 1, earlierMessages: IMPORT_BATCH_SIZE });
  });

  it('does not bring back what retention deleted', async () => {
    await fixture.importFiles();
    await fixture.ada.patch('/workspace', { retentionDefaults: { channel: 1 } });
    await runRetention(server.context);

    await fixture.importFiles();

    expect(await fixture.fetchMessages()).toEqual([]);
  });

  it('does not mark a message that was sent here as read', async () => {
    await fixture.importFiles();
    const ben = await createSession(server, await fixture.fetchUser('okri@work.test'));
    const message = await sendTestMessage(ben, await fixture.fetchRoom());

    await fixture.importMessages(createSlackMessage(1, 'Later'));

    expect((await fixture.fetchRoom()).lastReadSequence).toBeLessThan(message.sequence);
  });
});
