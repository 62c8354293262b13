import { buildMessage } from '../../../test/fixtures/entities';
import type { MessagePage } from '../../types/messages';
import { upsertIntoPages } from './message-pages';

function buildPage(sequences: number[], cursors: Partial<MessagePage> = {}): MessagePage {
  return {
    items: sequences.map((sequence) => buildMessage({ sequence })),
    nextCursor: null,
    previousCursor: null,
    ...cursors,
  };
}

function insertSequence(pages: MessagePage[], sequence: number) {
  return upsertIntoPages(pages, buildMessage({ sequence })).map((page) => page.items.map((item) => item.sequence));
}

it('inserts the first message of an empty room', () => {
  expect(insertSequence([buildPage([])], 1)).toEqual([[1]]);
});

it('inserts a message that arrives late at its sequence', () => {
  expect(insertSequence([buildPage([9, 7], { nextCursor: 'older' })], 8)).toEqual([[9, 8, 7]]);
});

it('does not duplicate a message of an older page', () => {
  const pages = [buildPage([9], { nextCursor: 'older' }), buildPage([5], { previousCursor: 'newer' })];

  expect(insertSequence(pages, 5)).toEqual([[9], [5]]);
});

it('leaves out a message older than the loaded pages', () => {
  expect(insertSequence([buildPage([9, 8], { nextCursor: 'older' })], 2)).toEqual([[9, 8]]);
});

it('leaves a live message out of a window that has not paged to the newest', () => {
  expect(insertSequence([buildPage([5, 4], { previousCursor: 'newer' })], 90)).toEqual([[5, 4]]);
});

it('keeps a newer event when the response arrives after it', () => {
  const pages = upsertIntoPages([buildPage([])], buildMessage({ updatedSequence: 2, text: 'edited' }));

  const [page] = upsertIntoPages(pages, buildMessage({ updatedSequence: 1, text: 'original' }));

  expect(page?.items).toMatchObject([{ text: 'edited' }]);
});
