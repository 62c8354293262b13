import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { addTestAgent } from '../support/agents.js';
import { createRoutingFixture, createTestBot } from '../support/bots.js';
import { uploadTestFile } from '../support/files.js';
import {
  ALLOW_LOOPBACK_TARGETS,
  createOutgoingWebhook,
  createTestWebhook,
  postToWebhook,
} from '../support/integrations.js';
import { runDueJobs } from '../support/jobs.js';
import { sendTestMessage, sendTestReply } from '../support/messages.js';
import { advanceDays, runNightlyRetention } from '../support/retention.js';
import { useTestServer } from '../support/server.js';
import { WEBHOOK_EVENT_TYPES } from '../../src/db/schema/webhooks.js';

const WORD = 'kingfisher';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

/** Returns the tables whose rows in a `pg_dump` of the whole database contain `WORD`. */
async function listTablesWithWord() {
  const { stdout } = await promisify(execFile)('pg_dump', ['--dbname', server.context.config.databaseUrl]);
  const sections = stdout.toLowerCase().split('\ncopy ');
  return sections.filter((section) => section.includes(WORD)).map((section) => section.split(/[. ]/)[1]);
}

/** Sends `WORD` in a room that has everything that copies a message. */
async function createCopiesOfWord() {
  const { admin, member, room, destination } = await createRoutingFixture(server);
  await createTestBot(admin, [room], {
    actions: [{ kind: 'requestApproval', text: '{{match.1}}', approverIds: [admin.id] }],
  });
  for (const kind of ['webhookReceived', 'fileUploaded'] as const) {
    await createTestBot(admin, [room, destination], {
      trigger: { kind },
      actions: [{ kind: 'routeToRoom', roomId: destination.id }],
    });
  }
  await createOutgoingWebhook(admin, room, [...WEBHOOK_EVENT_TYPES]);
  await createOutgoingWebhook(admin, destination);
  const { agent } = await addTestAgent(server, { owner: admin, room });

  const attachment = await uploadTestFile(member, room, { name: `${WORD}.txt`, purpose: 'attachment' });
  const text = `/echo ${WORD} @${admin.username}`;
  const message = await sendTestMessage(member, room, text, { attachmentIds: [attachment.id] });
  await admin.put(`/messages/${message.id}/reactions/${encodeURIComponent('👍')}`);
  await member.post(`/agents/${agent.id}/runs`, { roomId: room.id, prompt: `What is ${WORD}?` });
  await postToWebhook(server, await createTestWebhook(admin, room), JSON.stringify({ text: WORD }));
  await runDueJobs(server);
  return { admin, room, message };
}

it('leaves no word of an expired message in a database dump', async () => {
  const { admin, room, message } = await createCopiesOfWord();
  await admin.patch(`/rooms/${room.id}`, { retentionDays: 1 });
  expect(await listTablesWithWord()).toEqual(
    expect.arrayContaining([
      'agent_runs',
      'bot_runs',
      'files',
      'messages',
      'notifications',
      'room_events',
      'webhook_deliveries',
    ]),
  );
  advanceDays(server, 2);
  await sendTestReply(admin, message, 'This reply keeps its parent as a tombstone');

  await runNightlyRetention(server);

  expect(await listTablesWithWord()).toEqual([]);
});
