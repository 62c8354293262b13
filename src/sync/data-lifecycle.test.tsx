import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { listMessages, sendMessage } from '../../test/fixtures/messages';
import { createSharedRoom } from '../../test/fixtures/shared-room';
import { createSession, type TestUser } from '../../test/fixtures/users';
import { type HeadlessApp, startHeadlessApp, waitUntilIdle } from '../../test/jest/headless-app';
import { readStorage } from '../../test/jest/read-storage';
import { setUpServer } from '../../test/jest/set-up-server';
import { signOut } from '../api/session/session-requests';
import { saveDraft, useDraftsStore } from '../store/drafts-store';
import { startSession, useSessionStore } from '../store/session-store';
import { sendMessage as queueMessage } from './messages/message-writes';

const server = setUpServer();

/** Starts Ben's app offline, with a cached message, a draft and a queued message in storage. */
async function startFixture() {
  const fixture = await createSharedRoom(server);
  await sendMessage(fixture.ada, fixture.room, 'cached text');
  const app = await startHeadlessApp(fixture.ben);
  await app.network.setOnline(false);
  saveDraft({ roomId: fixture.room.id }, 'draft text');
  await queueMessage({ roomId: fixture.room.id, text: 'queued text' });
  await app.restart();
  return { ...fixture, app };
}

async function revokeSession(app: HeadlessApp, user: TestUser) {
  await user.api.post('/auth/logout');
  await app.network.setOnline(true);
  await waitFor(() => expect(useSessionStore.getState()).toEqual({ session: null, isExpired: true }));
}

async function signIn(app: HeadlessApp, user: TestUser) {
  await startSession(server.url, { token: (await createSession(server, user)).token, user });
  await waitUntilIdle(app);
}

it('erases the query cache on a 401', async () => {
  const { app, ben } = await startFixture();
  expect(await readStorage()).toContain('cached text');

  await revokeSession(app, ben);

  expect(await readStorage()).not.toContain('cached text');
  expect(app.queryClient.getQueriesData({})).toEqual([]);
});

it('restores drafts when the same user signs in after a 401', async () => {
  const { app, ben, room } = await startFixture();
  await revokeSession(app, ben);

  await signIn(app, ben);

  expect(useDraftsStore.getState().drafts).toEqual({ [room.id]: 'draft text' });
});

it('sends the outbox when the same user signs in after a 401', async () => {
  const { app, ada, ben, room } = await startFixture();
  await revokeSession(app, ben);

  await signIn(app, ben);

  expect(await listMessages(ada, room)).toMatchObject([{ text: 'queued text' }, { text: 'cached text' }]);
});

it("neither shows nor sends the previous user's drafts and outbox", async () => {
  const { app, ada, ben, room } = await startFixture();
  await revokeSession(app, ben);

  await signIn(app, ada);

  expect(useDraftsStore.getState().drafts).toEqual({});
  expect(await listMessages(ada, room)).toMatchObject([{ text: 'cached text' }]);
});

it('leaves only the server address in storage after signing out', async () => {
  const { app, ben } = await startFixture();

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual(['server']);
  expect(await app.services.secureStorage.getItem('session')).not.toContain(ben.token);
});

it('keeps the token out of AsyncStorage', async () => {
  const { ben } = await startFixture();

  expect(await readStorage()).not.toContain(ben.token);
});

it('discards a session that the keychain kept across a reinstall', async () => {
  const { app } = await startFixture();
  await AsyncStorage.clear();

  await app.restart();

  expect(useSessionStore.getState().session).toBeNull();
});

it('restores the session on entering the foreground after reading it failed', async () => {
  const { app, ben } = await startFixture();
  jest.spyOn(app.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked'));
  await app.restart();

  focusManager.setFocused(false);
  focusManager.setFocused(true);

  await waitFor(() => expect(useSessionStore.persist.hasHydrated()).toBe(true));
  expect(useSessionStore.getState().session?.token).toBe(ben.token);
});
