import { readFile } from 'node:fs/promises';

import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { withClient } from '../../src/db/connection.js';
import { messages } from '../../src/db/schema/messages.js';
import { sendTestMessage } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const MIGRATION_URL = new URL('../../migrations/0002_index_next_characters.sql', import.meta.url);

const server = useTestServer();

it('finds a phrase in a message whose lexemes were stored without the next character', async () => {
  const { room, owner } = await createRoomFixture(server);
  server.clock.setTime(new Date('2020-01-01'));
  const message = await sendTestMessage(owner, room, 'To be 🎉 to be');
  const searchVector = "'2608:to':1,4 '2608:be':2,5 '2608:🎉':3";
  await server.database.update(messages).set({ searchVector }).where(eq(messages.id, message.id));

  await withClient(server.context.config.databaseUrl, async (client) =>
    client.query(await readFile(MIGRATION_URL, 'utf8')),
  );

  const response = await owner.get('/search/messages', { query: '"be 🎉 to be"' });
  expect(response.json().items).toMatchObject([{ id: message.id }]);
});
