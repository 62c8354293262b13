import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '../../api/api-error';
import { createQueryClient } from '../../api/query-client';
import { loadAccountStores } from '../../store/account-store';
import { useOutboxStore } from '../../store/outbox-store';
import { enqueueWrite } from './enqueue-write';
import type { OutboxHandler } from './outbox-handler';
import { startOutboxProcessor } from './outbox-processor';

const TEN_MINUTES_MS = 600_000;
const TIMEOUT_ERROR = new ApiError('timeout', 'timeout of 15000ms exceeded');

const sendText = jest.fn<Promise<void>, [text: string, time: number]>();
const handler: OutboxHandler<string> = {
  kind: 'text',
  getEntityId: (text) => text,
  sendItem: (item) => sendText(item.payload, Date.now()),
  shouldKeepFailedItem: () => true,
};
let stopProcessor: () => void;

beforeEach(async () => {
  await loadAccountStores({ serverUrl: 'https://work.test', userId: 'user' });
  jest.useFakeTimers({ now: 0 });
  onlineManager.setOnline(true);
  sendText.mockReset();
  stopProcessor = startOutboxProcessor(createQueryClient(), [handler]);
});

afterEach(() => {
  stopProcessor();
  jest.useRealTimers();
});

const getItems = () => useOutboxStore.getState().items;
const enqueueText = (text: string) => enqueueWrite(handler, 'room', text);

it('spends no attempt in ten minutes without a network', async () => {
  onlineManager.setOnline(false);
  await enqueueText('hello');

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(sendText).not.toHaveBeenCalled();
  expect(getItems()).toMatchObject([{ attempts: 0, errorCode: null }]);
});

it('retries after 2, 4, 8 and 16 seconds and fails on the fifth attempt', async () => {
  sendText.mockRejectedValue(TIMEOUT_ERROR);
  await enqueueText('hello');

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(sendText.mock.calls.map(([, time]) => time)).toEqual([0, 2_000, 6_000, 14_000, 30_000]);
  expect(getItems()).toMatchObject([{ attempts: 5, errorCode: 'timeout' }]);
});

it('skips the retry delay when the network returns', async () => {
  sendText.mockRejectedValueOnce(TIMEOUT_ERROR);
  await enqueueText('hello');
  await jest.advanceTimersByTimeAsync(1);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(sendText).toHaveBeenCalledTimes(2);
});

it("keeps a room's order across a retry", async () => {
  sendText.mockRejectedValueOnce(TIMEOUT_ERROR);
  await enqueueText('first');
  await enqueueText('second');

  await jest.advanceTimersByTimeAsync(2_000);

  expect(sendText.mock.calls.map(([text]) => text)).toEqual(['first', 'first', 'second']);
});

it("sends another room's item while one room waits to retry", async () => {
  sendText.mockRejectedValueOnce(TIMEOUT_ERROR);
  await enqueueText('waiting');
  await enqueueWrite(handler, 'other-room', 'sent');

  await jest.advanceTimersByTimeAsync(1);

  expect(getItems()).toMatchObject([{ payload: 'waiting' }]);
});

it('sends nothing that it could not store', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await expect(enqueueText('hello')).rejects.toThrow('disk is full');

  expect(sendText).not.toHaveBeenCalled();
  expect(getItems()).toEqual([]);
});

it('refuses an item that would make the outbox too large to read back', async () => {
  await expect(enqueueText('x'.repeat(600_000))).rejects.toMatchObject({ code: 'outbox_full' });
});
