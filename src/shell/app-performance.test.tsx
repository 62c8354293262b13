import { fireEvent, renderAsync, screen, waitFor, within } from '@testing-library/react-native';

import { addReaction, createConversation, sendNumberedMessages } from '../../test/fixtures/conversations';
import { sendMessage } from '../../test/fixtures/messages';
import { createRoom, listRooms } from '../../test/fixtures/rooms';
import { pressButton } from '../../test/jest/interactions';
import { findInFeed, selectMessageAction, typeInComposer } from '../../test/jest/message-interactions';
import { readStorage } from '../../test/jest/read-storage';
import { renderApp } from '../../test/jest/render-app';
import { holdResponses } from '../../test/jest/request-faults';
import { setUpServer } from '../../test/jest/set-up-server';
import { resetSystemEvents, setAppState } from '../../test/jest/system-events';
import * as roomHeaderModule from '../components/room-header/room-header';
import * as feedListModule from '../features/messages/feed/feed-list';
import * as messageTextModule from '../features/messages/message/message-text';
import * as roomListModule from '../features/rooms/list/room-list';
import * as roomPreviewModule from '../features/rooms/list/room-preview';
import { createApp } from './create-app';

const PAGE_SIZE = 50;
// Jest's list is 9 rows high, and FlashList keeps further rows above and below it.
const MAX_MOUNTED_ROW_COUNT = 30;

const server = setUpServer();
const messageTextSpy = jest.spyOn(messageTextModule, 'MessageText');
const roomHeaderSpy = jest.spyOn(roomHeaderModule, 'RoomHeader');
const roomListSpy = jest.spyOn(roomListModule, 'RoomList');
const roomPreviewSpy = jest.spyOn(roomPreviewModule, 'RoomPreview');

/** Returns the text of each message that has rendered since `openShortRoom`, once per message. */
function listRenderedTexts() {
  return [...new Set(messageTextSpy.mock.calls.map(([props]) => props.text))];
}

function countMountedMessages() {
  return screen.queryAllByText(/^note \d+$/).length;
}

async function openRoom(messageCount: number) {
  const conversation = await createConversation(server);
  const messages = await sendNumberedMessages(conversation.ada, conversation.room, messageCount);
  await renderApp({ user: conversation.ada, route: conversation.route });
  await findInFeed(`note ${messageCount}`);
  return { ...conversation, messages };
}

/** Opens a room of five messages, and starts counting renders once all of them are mounted. */
async function openShortRoom() {
  const conversation = await openRoom(5);
  await waitFor(() => expect(countMountedMessages()).toBe(5));
  for (const spy of [messageTextSpy, roomHeaderSpy, roomListSpy]) spy.mockClear();
  return conversation;
}

async function scrollToFirstMessage() {
  const feed = screen.getByTestId('message-feed');
  const dimensions = { contentSize: { width: 400, height: 5000 }, layoutMeasurement: { width: 400, height: 900 } };
  await waitFor(() => {
    // FlashList requests the next page only after the offset has left the start.
    for (const y of [1000, 0]) fireEvent.scroll(feed, { nativeEvent: { ...dimensions, contentOffset: { x: 0, y } } });
    expect(within(feed).queryAllByText('note 1').length).toBe(1);
  });
}

it('shows the cached rooms on a cold start before any response', async () => {
  const { ada } = await createConversation(server);
  const { services } = await renderApp({ user: ada });
  await setAppState('background');
  await screen.unmountAsync();
  resetSystemEvents();
  holdResponses(/./);

  const App = createApp(services);
  await renderAsync(<App />);

  expect(await screen.findByText('design')).toBeVisible();
});

describe('rendering', () => {
  it('renders no message while the user types a draft', async () => {
    await openShortRoom();

    await typeInComposer('Hello');

    await screen.findByDisplayValue('Hello');
    expect(listRenderedTexts()).toEqual([]);
  });

  it('renders no message while the user types an edit', async () => {
    await openShortRoom();
    await selectMessageAction('note 3', 'Edit');
    await screen.findByDisplayValue('note 3');

    await typeInComposer('note three');

    await screen.findByDisplayValue('note three');
    expect(listRenderedTexts()).toEqual([]);
  });

  it('renders only the new message when one arrives', async () => {
    const { ben, room } = await openShortRoom();

    await sendMessage(ben, room, 'Hello');

    await findInFeed('Hello');
    expect(listRenderedTexts()).toEqual(['Hello']);
  });

  it('renders neither the header nor Room List for a new message and its read marker', async () => {
    const { ada, ben, room } = await openShortRoom();

    await sendMessage(ben, room, 'Hello');

    await waitFor(async () => expect(await listRooms(ada)).toMatchObject([{ unreadCount: 0 }]));
    expect(roomHeaderSpy).not.toHaveBeenCalled();
    expect(roomListSpy).not.toHaveBeenCalled();
  });

  it('renders only the row of Room List whose room gets a message', async () => {
    const { ada, ben, room } = await createConversation(server);
    await createRoom(ada, { name: 'hiring' });
    await renderApp({ user: ada });
    await waitFor(() => expect(screen.getAllByText('No messages yet')).toHaveLength(2));
    // The first message shows its sender only after the start-up requests, which render every row.
    await sendMessage(ben, room, 'Morning');
    await screen.findByText('Ben: Morning');
    roomPreviewSpy.mockClear();

    await sendMessage(ben, room, 'Hello');

    await screen.findByText('Ben: Hello');
    expect(new Set(roomPreviewSpy.mock.calls.map(([props]) => props.room.name))).toEqual(new Set(['design']));
  });

  it('renders only the message that gets a reaction', async () => {
    const { ben, messages } = await openShortRoom();

    await addReaction(ben, messages[2], '👍');

    await findInFeed('👍 1');
    expect(listRenderedTexts()).toEqual(['note 3']);
  });
});

describe('scrolling back', () => {
  it('keeps the number of mounted rows bounded', async () => {
    await openRoom(4 * PAGE_SIZE);

    await scrollToFirstMessage();

    expect(countMountedMessages()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  it('holds only the newest page when the room is opened again', async () => {
    await openRoom(2 * PAGE_SIZE);
    await scrollToFirstMessage();
    await pressButton('Back');
    const feedListSpy = jest.spyOn(feedListModule, 'FeedList');

    await pressButton(/^design/);

    await screen.findByTestId('message-feed');
    expect(feedListSpy.mock.calls[0]?.[0].feed.messageList.messages).toHaveLength(PAGE_SIZE);
  });

  it('persists only the newest page', async () => {
    await openRoom(4 * PAGE_SIZE);
    await scrollToFirstMessage();

    await setAppState('background');

    await waitFor(async () => expect(new Set((await readStorage()).match(/note \d+/g)).size).toBe(PAGE_SIZE));
  });
});
