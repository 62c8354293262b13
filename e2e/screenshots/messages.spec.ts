import type { Page } from '@playwright/test';

import { createConversation, postAutomatedMessage } from '../../test/fixtures/conversations';
import { listMessages, sendMessage } from '../../test/fixtures/messages';
import { getRoomByName } from '../../test/fixtures/rooms';
import { captureLoadStates, captureScreen, captureWithText } from '../support/capture-screen';
import { longPress, setOnline, tapButton } from '../support/device';
import { expect, test } from '../support/test';

const getFeedText = (page: Page, text: string) => page.getByTestId('message-feed').getByText(text).last();

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await tapButton(page, 'Send');
}

test('Room and its composer', async ({ server, sampleUsers: { maya, tom }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  await postAutomatedMessage(server, room, {
    kind: 'bot',
    name: 'Deploys',
    text: '**Release 2.14** is live on staging.',
  });
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });
  await captureWithText(page, 'before noon', 'room');

  await tapButton(page, 'Show formatting');
  await page.getByRole('textbox').fill('Thanks @');
  await tom.api.post(`/rooms/${room.id}/typing`, {});
  await captureWithText(page, 'is typing', 'room-mention-suggestions');

  await tapButton(page, 'Hide formatting');
  await sendText(page, 'Could @noor take a look?');
  await captureWithText(page, "isn't in this room", 'room-invite-offer');

  await tapButton(page, "Don't invite");
  await page.getByRole('textbox').fill('A very long report. '.repeat(506));
  await captureWithText(page, 'too many', 'room-text-too-long');
});

test('Message actions', async ({ sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });

  await longPress(getFeedText(page, 'Looks great'));
  await captureWithText(page, 'Delete', 'message-actions');
  await tapButton(page, 'Edit');
  await captureWithText(page, 'Editing message', 'message-editing');
  await tapButton(page, 'Cancel editing');

  await longPress(getFeedText(page, 'Looks great'));
  await tapButton(page, 'Delete');
  await captureWithText(page, /^Delete .*\?$/, 'message-delete');
  await tapButton(page, 'Cancel');

  await longPress(page.getByRole('button', { name: '👍 3 reactions' }));
  await captureWithText(page, 'Reactions', 'message-reactions');
  await page.getByRole('button', { name: 'Dismiss' }).tap({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();

  await longPress(getFeedText(page, 'Looks great'));
  await tapButton(page, 'More reactions');
  await captureWithText(page, '😀', 'message-emoji-picker');
  await page.getByPlaceholder('Search').fill('hand');
  await longPress(page.getByRole('button', { name: 'waving hand' }));
  await captureWithText(page, '👋🏽', 'message-emoji-search');
});

test('Rich text', async ({ server, openApp }) => {
  const { ada, ben, room, route } = await createConversation(server);
  const plan = await sendMessage(ben, room, 'Plan');
  await ben.api.patch(`/messages/${plan.id}`, {
    text: '## Release plan\n1. Freeze ~~Monday~~ _Tuesday_\n   - tell @ada and @ben\n2. Read [the checklist](https://docs.test)\n> Ship small, ship often',
  });
  await ben.api.put(`/messages/${plan.id}/pin`);
  await sendMessage(
    ben,
    room,
    "```\nconst release = await deploy({ version: '2.14', region: 'eu' });\nawait announce(release);\n```",
  );
  await sendMessage(ada, room, 'https://docs.test/releases/2027/spring/checklist?section=rollback');
  await sendMessage(ada, room, '🎉');

  await captureWithText(await openApp({ user: ada, route }), 'Release plan', 'room-rich-text');
});

test('Room offline', async ({ sampleUsers: { maya, lena }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  await lena.api.delete(`/messages/${(await sendMessage(lena, room, 'Wrong room')).id}`);
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });
  await expect(getFeedText(page, 'Message deleted')).toBeVisible();
  const refusal = { status: 409, json: { code: 'room_archived', detail: '' } };
  await page.route(`**/rooms/${room.id}/messages`, (route) => route.fulfill(refusal));
  await sendText(page, 'I can take the first one.');
  await expect(getFeedText(page, 'Not sent')).toBeVisible();

  await setOnline(page, false);
  await sendText(page, 'On the train, back online soon.');
  await tapButton(page, 'Show formatting');
  await page.getByRole('textbox').fill('And the second after lunch');
  await captureWithText(page, 'On the train', 'room-offline');
});

test('Thread', async ({ server, sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const [parent] = (await listMessages(maya, room)).filter((message) => message.replyCount === 2);
  const text = '**Decided:** outline icons with the heavier stroke\n**Still open:** the size of the drawer icons';
  await postAutomatedMessage(server, room, { kind: 'agent', name: 'Assistant', text, threadParentId: parent.id });
  const page = await openApp({ user: maya, route: `/threads/${parent.id}` });
  await captureWithText(page, 'Still open', 'thread');

  await tapButton(page, 'Thread, Show in room');
  await expect(page.getByTestId('highlighted-message')).toBeInViewport();
  await captureScreen(page, 'room-highlighted-message');
});

test('Saved and pinned messages', async ({ sampleUsers: { maya, noor }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  for (const { id } of (await listMessages(maya, room)).slice(0, 4)) await maya.api.put(`/messages/${id}/saved`);

  const page = await openApp({ user: maya, route: '/saved' });
  await captureWithText(page, 'before noon', 'saved');
  await page
    .getByRole('button', { name: /^Remove/ })
    .first()
    .tap();
  await captureWithText(page, 'Undo', 'saved-undo');
  await captureWithText(await openApp({ user: noor, route: '/saved' }), 'Nothing saved yet', 'saved-empty');
  await captureWithText(await openApp({ user: maya, route: `/rooms/${room.id}/pinned` }), 'Thursdays', 'pinned');
});

test('Rooms that cannot be written to', async ({ sampleUsers: { maya, noor }, openApp }) => {
  const channel = await getRoomByName(maya, 'design');
  const group = await getRoomByName(maya, 'Hiring panel');

  await captureWithText(await openApp({ user: noor, route: `/rooms/${channel.id}` }), 'before noon', 'room-not-joined');
  await captureWithText(await openApp({ user: noor, route: `/rooms/${group.id}` }), 'have access', 'room-refused');
  await maya.api.patch(`/rooms/${channel.id}`, { archived: true });
  await captureWithText(await openApp({ user: maya, route: `/rooms/${channel.id}` }), 'Looks great', 'room-archived');
});

test('Room empty, loading and failed', async ({ server, openApp }) => {
  const { ada, route } = await createConversation(server, 'direct');
  const page = await openApp({ user: ada, route });
  await captureWithText(page, 'No messages yet', 'room-empty');

  await captureLoadStates(page, `${route}?messageId=${crypto.randomUUID()}`, /aroundMessageId/, 'room');
});

test('Pinned without messages', async ({ server, openApp }) => {
  const { ada, route } = await createConversation(server);
  const page = await openApp({ user: ada, route: `${route}/pinned` });
  await captureWithText(page, 'Nothing pinned yet', 'pinned-empty');
});
