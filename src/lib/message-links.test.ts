import { createMessageUrl, parseMessageUrl } from './message-links';

const SERVER_URL = 'https://work.test/Crew';
const MESSAGE_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const MESSAGE_URL = `https://work.test/Crew/links/messages/${MESSAGE_ID}`;

it("keeps the server's sub-path in a message's link", () => {
  expect(createMessageUrl(SERVER_URL, MESSAGE_ID)).toBe(MESSAGE_URL);
});

it("reads the message id from a link under the server's sub-path", () => {
  expect(parseMessageUrl(SERVER_URL, MESSAGE_URL)).toBe(MESSAGE_ID);
});

it('ignores the link of another server on the same host', () => {
  expect(parseMessageUrl('https://work.test', MESSAGE_URL)).toBeUndefined();
});
