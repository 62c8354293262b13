import { buildOutboxItem } from '../../../test/fixtures/entities';
import { ApiError, createResponseError } from '../../api/api-error';
import { recordFailedAttempt, selectNextItems } from './outbox-rules';

describe('selectNextItems', () => {
  it('selects the oldest item of each room', () => {
    const first = buildOutboxItem({ clientTempId: 'first' });
    const second = buildOutboxItem({ clientTempId: 'second' });
    const otherRoomItem = buildOutboxItem({ clientTempId: 'third', roomId: 'other-room' });

    expect(selectNextItems([first, second, otherRoomItem])).toEqual([first, otherRoomItem]);
  });

  it('skips a failed item and continues with its room', () => {
    const failedItem = buildOutboxItem({ clientTempId: 'failed', errorCode: 'timeout' });
    const laterItem = buildOutboxItem({ clientTempId: 'later' });

    expect(selectNextItems([failedItem, laterItem])).toEqual([laterItem]);
  });

  it('blocks an item behind a failed item of the same entity', () => {
    const failedItem = buildOutboxItem({ clientTempId: 'failed', entityId: 'entity', errorCode: 'timeout' });
    const laterItem = buildOutboxItem({ clientTempId: 'later', entityId: 'entity' });

    expect(selectNextItems([failedItem, laterItem])).toEqual([]);
  });
});

describe('recordFailedAttempt', () => {
  it.each([
    ['a timeout', new ApiError('timeout', '')],
    ['a connection error', new ApiError('network_error', '')],
    ['a 500', new ApiError('internal_error', '', { status: 500 })],
    ["a proxy's 403 page", createResponseError(403, '<html>')],
  ])('counts %s and schedules a retry', (_name, error) => {
    expect(recordFailedAttempt(buildOutboxItem(), error, 0)).toMatchObject({
      attempts: 1,
      nextAttemptAt: 2_000,
      errorCode: null,
    });
  });

  it.each([
    ['a lost network', new ApiError('offline', '')],
    ['a 401', new ApiError('unauthorized', '', { status: 401 })],
  ])('does not count %s', (_name, error) => {
    expect(recordFailedAttempt(buildOutboxItem(), error, 0)).toMatchObject({ attempts: 0, errorCode: null });
  });

  it('waits for Retry-After on a 429', () => {
    const error = createResponseError(429, { code: 'rate_limited', detail: '' }, '30');

    expect(recordFailedAttempt(buildOutboxItem(), error, 0)).toMatchObject({ attempts: 0, nextAttemptAt: 30_000 });
  });

  it('fails at once with the code of another 4xx', () => {
    const error = new ApiError('room_archived', '', { status: 409 });

    expect(recordFailedAttempt(buildOutboxItem(), error, 0).errorCode).toBe('room_archived');
  });
});
