import { waitFor } from '@testing-library/react-native';

import { listMessages, sendMessage } from '../../test/fixtures/messages';
import { createSharedRoom } from '../../test/fixtures/shared-room';
import {
  getFeedTexts,
  type HeadlessApp,
  openFeed,
  startHeadlessApp,
  waitUntilIdle,
} from '../../test/jest/headless-app';
import { dropRequests, dropResponses, holdResponses, interceptRequests } from '../../test/jest/request-faults';
import { setUpServer } from '../../test/jest/set-up-server';
import { getSavedMessagesQuery } from '../api/messages/collection-queries';
import { getCachedRooms } from '../api/rooms/room-cache';
import { useOutboxStore } from '../store/outbox-store';
import { sendMessage as queueMessage } from './messages/message-writes';

const FEED_REQUEST = /^GET .*\/messages$/;
const SEND_REQUEST = /^POST .*\/messages$/;

const server = setUpServer();

/** Starts Ben's app in a private group that he shares with Ada. */
async function startFixture() {
  const fixture = await createSharedRoom(server, { type: 'group' });
  return { ...fixture, app: await startHeadlessApp(fixture.ben) };
}

function waitForFeed(app: HeadlessApp, roomId: string, expectedTexts: string[]) {
  return waitFor(() => expect(getFeedTexts(app, roomId)).toEqual(expectedTexts));
}

describe('receiving', () => {
  it('has a missed message and one sent during the refetch, once each and in order', async () => {
    const { app, ada, room } = await startFixture();
    openFeed(app, room.id);
    await app.network.setOnline(false);
    await sendMessage(ada, room, 'red');
    const refetch = holdResponses(FEED_REQUEST);

    await app.network.setOnline(true);
    await refetch.firstResponse;
    await sendMessage(ada, room, 'blue');
    await waitForFeed(app, room.id, ['blue']);
    refetch.release();

    await waitForFeed(app, room.id, ['red', 'blue']);
  });

  it('resyncs a room after a gap between its events', async () => {
    const { app, ada, room } = await startFixture();
    app.isDroppingEvents = true;
    await sendMessage(ada, room, 'red');
    await waitFor(() => expect(app.droppedEventCount).toBe(1));
    app.isDroppingEvents = false;

    await sendMessage(ada, room, 'blue');

    await waitForFeed(app, room.id, ['red', 'blue']);
    await waitFor(() => expect(getCachedRooms(app.queryClient)).toMatchObject([{ unreadCount: 2 }]));
  });

  it('does not refetch an unchanged room after a restart', async () => {
    const { app, ada, room } = await startFixture();
    await sendMessage(ada, room, 'red');
    await waitForFeed(app, room.id, ['red']);
    const feedInterceptor = jest.fn((sendRequest) => sendRequest());
    interceptRequests(FEED_REQUEST, feedInterceptor);

    await app.restart();
    await waitUntilIdle(app);

    expect(getFeedTexts(app, room.id)).toEqual(['red']);
    expect(feedInterceptor).not.toHaveBeenCalled();
  });

  it('repeats a failed resync on the next event', async () => {
    const { app, ada, room } = await startFixture();
    await app.network.setOnline(false);
    await sendMessage(ada, room, 'red');
    const stopDropping = dropRequests(FEED_REQUEST);
    await app.network.setOnline(true);
    await waitUntilIdle(app);
    stopDropping();

    await sendMessage(ada, room, 'blue');

    await waitForFeed(app, room.id, ['red', 'blue']);
  });

  it('has zero counts after an unread thread mention is deleted', async () => {
    const { app, ada, ben, room } = await startFixture();
    const parent = await sendMessage(ben, room, 'Question');
    const reply = await sendMessage(ada, room, '@ben answer', { threadParentId: parent.id });
    await waitFor(() => expect(getCachedRooms(app.queryClient)).toMatchObject([{ mentionCount: 1 }]));

    await ada.api.delete(`/messages/${reply.id}`);

    await waitFor(() => expect(getCachedRooms(app.queryClient)).toMatchObject([{ unreadCount: 0, mentionCount: 0 }]));
  });

  it.each([true, false])('erases a room from which the user is removed while isOnline is %s', async (isOnline) => {
    const { app, ada, ben, room } = await startFixture();
    await sendMessage(ada, room, 'secret');
    await waitForFeed(app, room.id, ['secret']);

    await app.network.setOnline(isOnline);
    await ada.api.delete(`/rooms/${room.id}/members/${ben.id}`);
    await app.network.setOnline(true);

    await waitForFeed(app, room.id, []);
    expect(getCachedRooms(app.queryClient)).toEqual([]);
  });

  it('restores a lost room that the user rejoins while the room list is being fetched', async () => {
    const { app, ada, ben, room } = await startFixture();
    await app.network.setOnline(false);
    await ada.api.delete(`/rooms/${room.id}/members/${ben.id}`);
    await sendMessage(ada, room, 'red');
    const listFetch = holdResponses(/^GET \/rooms$/);
    const entryFetch = holdResponses(/^GET .*\/entry$/);
    await app.network.setOnline(true);
    await listFetch.firstResponse;

    await ada.api.put(`/rooms/${room.id}/members/${ben.id}`);
    await entryFetch.firstResponse;
    listFetch.release();
    await waitFor(() => expect(getCachedRooms(app.queryClient)).toEqual([]));
    entryFetch.release();

    await waitForFeed(app, room.id, ['red']);
  });

  it('drops the saved copy of a message that was deleted while offline', async () => {
    const { app, ada, ben, room } = await startFixture();
    const message = await sendMessage(ada, room, 'secret');
    await ben.api.put(`/messages/${message.id}/saved`);
    await waitFor(() => app.queryClient.infiniteQuery(getSavedMessagesQuery()));
    await app.network.setOnline(false);
    await ada.api.delete(`/messages/${message.id}`);

    await app.network.setOnline(true);
    await waitUntilIdle(app);

    expect(JSON.stringify(app.queryClient.getQueriesData({}))).not.toContain('secret');
  });
});

describe('sending', () => {
  it('delivers a message once when its request is lost and the app restarts', async () => {
    const { app, ada, room } = await startFixture();
    const stopDropping = dropRequests(SEND_REQUEST);
    await queueMessage({ roomId: room.id, text: 'hello' });

    await app.restart();
    expect(useOutboxStore.getState().items).toMatchObject([{ payload: { text: 'hello' } }]);
    stopDropping();
    await waitUntilIdle(app);

    expect(await listMessages(ada, room)).toMatchObject([{ text: 'hello' }]);
  });

  it('delivers a message once when its response and its event are lost', async () => {
    const { app, ada, room } = await startFixture();
    app.isDroppingEvents = true;
    const stopDropping = dropResponses(SEND_REQUEST);

    await queueMessage({ roomId: room.id, text: 'hello' });
    await waitFor(() => expect(useOutboxStore.getState().items[0]?.attempts).toBeGreaterThan(0));
    stopDropping();
    await waitUntilIdle(app);

    expect(await listMessages(ada, room)).toMatchObject([{ text: 'hello' }]);
  });

  it('keeps a newer edit when the response to the send arrives after it', async () => {
    const { app, ben, room } = await startFixture();
    const send = holdResponses(SEND_REQUEST);
    await queueMessage({ roomId: room.id, text: 'original' });
    await queueMessage({ roomId: room.id, text: 'next' });
    await send.firstResponse;
    const [message] = await listMessages(ben, room);
    await ben.api.patch(`/messages/${message?.id}`, { text: 'edited' });
    await waitForFeed(app, room.id, ['edited']);

    send.release();

    await waitForFeed(app, room.id, ['edited', 'next']);
  });

  it('fails a refused message at once with its reason', async () => {
    const { app, ada, room } = await startFixture();
    await ada.api.patch(`/rooms/${room.id}`, { archived: true });

    await queueMessage({ roomId: room.id, text: 'hello' });
    await waitUntilIdle(app);

    expect(useOutboxStore.getState().items).toMatchObject([{ attempts: 1, errorCode: 'room_archived' }]);
  });
});
