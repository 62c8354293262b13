import { dehydrate, hydrate, type QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '../../api/query-client';
import { createRoomKey, createWorkspaceKey } from '../../api/query-keys';
import { MAX_CACHE_BYTES, serializeCache } from './serialize-cache';

const FEED_KEY = createRoomKey('room', 'feed');
// Three bytes a character in UTF-8, so two of these fit in the budget and three do not.
const LARGE_TEXT = '预'.repeat(250_000);

function saveAndRestore(queryClient: QueryClient, roomIds: string[]) {
  const json = serializeCache({ timestamp: 1, buster: '', clientState: dehydrate(queryClient) }, roomIds);
  const restoredClient = createQueryClient();
  hydrate(restoredClient, JSON.parse(json).clientState);
  return { restoredClient, byteCount: Buffer.byteLength(json) };
}

function createOversizedClient(roomIds: string[]) {
  const queryClient = createQueryClient();
  for (const roomId of roomIds) queryClient.setQueryData(createRoomKey(roomId), LARGE_TEXT);
  queryClient.setQueryData(createWorkspaceKey(), LARGE_TEXT);
  return queryClient;
}

function createFeedClient(pages: { items: number[] }[]) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(FEED_KEY, { pages, pageParams: pages.map((_page, index) => index) });
  return queryClient;
}

it('stays within the byte budget', () => {
  const roomIds = ['first', 'second', 'third'];

  expect(saveAndRestore(createOversizedClient(roomIds), roomIds).byteCount).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});

it('prefers workspace queries and then the most recent rooms', () => {
  const { restoredClient } = saveAndRestore(createOversizedClient(['old', 'recent']), ['recent', 'old']);

  const queryKeys = restoredClient.getQueriesData({}).map(([queryKey]) => queryKey);
  expect(queryKeys).toEqual([createWorkspaceKey(), createRoomKey('recent')]);
});

it('leaves out a room that the user has not joined', () => {
  const { restoredClient } = saveAndRestore(createFeedClient([{ items: [1] }]), []);

  expect(restoredClient.getQueryData(FEED_KEY)).toBeUndefined();
});

it('keeps only the newest page', () => {
  const { restoredClient } = saveAndRestore(createFeedClient([{ items: [2] }, { items: [1] }]), ['room']);

  expect(restoredClient.getQueryData(FEED_KEY)).toEqual({ pages: [{ items: [2] }], pageParams: [0] });
});

it('marks a page that it truncated as stale', () => {
  const { restoredClient } = saveAndRestore(createFeedClient([{ items: Array(101).fill(1) }]), ['room']);

  expect(restoredClient.getQueryState(FEED_KEY)).toMatchObject({
    isInvalidated: true,
    data: { pages: [{ items: Array(100).fill(1) }] },
  });
});
