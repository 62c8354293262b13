import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { pressButton } from './interactions';

export function findComposer(): ReturnType<typeof screen.findByPlaceholderText> {
  return screen.findByPlaceholderText(/^(Message |Reply in thread|Edit message)/);
}

/** Finds text in the feed alone: the Room List below it previews the last message. */
export async function findInFeed(text: string | RegExp): ReturnType<typeof screen.findByText> {
  // A failed getBy query would format the whole element tree on every poll.
  return waitFor(() => {
    const feed = screen.queryByTestId('message-feed');
    const element = feed && within(feed).queryByText(text);
    if (!element) throw new Error(`Unable to find an element with text ${text} in the feed`);
    return element;
  });
}

export async function typeInComposer(text: string): Promise<void> {
  fireEvent.changeText(await findComposer(), text);
}

export async function sendFromComposer(text: string): Promise<void> {
  await typeInComposer(text);
  await pressButton('Send');
}

async function openMessageActions(messageText: string): Promise<void> {
  fireEvent(await findInFeed(messageText), 'longPress');
  await screen.findByRole('button', { name: 'Dismiss' });
}

export async function selectMessageAction(messageText: string, actionLabel: string): Promise<void> {
  await openMessageActions(messageText);
  await pressButton(actionLabel);
}
