import type { Message, MessagePage } from '../../types/messages';
import { selectNewer } from '../query-cache';

/** Returns the index of the page whose range holds `sequence`, or -1 if that part of the list is not loaded. */
function findPageIndex(pages: MessagePage[], sequence: number): number {
  const [newestPage] = pages;
  const isBeyondWindow = newestPage?.previousCursor && newestPage.items.every((item) => item.sequence < sequence);
  if (isBeyondWindow) return -1;
  return pages.findIndex(({ items, nextCursor }) => !nextCursor || sequence >= (items.at(-1)?.sequence ?? Infinity));
}

/** Inserts or replaces `message`. One outside the loaded range is left out, since it would hide a gap. */
export function upsertIntoPages(pages: MessagePage[], message: Message): MessagePage[] {
  const pageIndex = findPageIndex(pages, message.sequence);
  return pages.map((page, index) => {
    if (index !== pageIndex) return page;
    const items = page.items.some((item) => item.id === message.id)
      ? page.items.map((item) => (item.id === message.id ? selectNewer(item, message) : item))
      : [message, ...page.items].sort((first, second) => second.sequence - first.sequence);
    return { ...page, items };
  });
}

export function listMessagesOldestFirst(pages: MessagePage[]): Message[] {
  return pages.flatMap((page) => page.items).reverse();
}
