import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { roomEvents } from '../../src/db/schema/rooms.js';
import type { RealtimeEvent, RoomEvent } from '../../src/modules/events.js';
import { sendTestMessage } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket, useFakeIntervals } from '../support/sockets.js';
import { createSession } from '../support/users.js';

useFakeIntervals();
const servers = [useTestServer(), useTestServer()];

const actionArbitrary = fc.record({
  kind: fc.constantFrom('send', 'send', 'addMember', 'removeMember', 'connect'),
  serverIndex: fc.constantFrom(0, 1),
});

/** Returns the sequences that were committed while the room's only non-owner was not a member. */
async function listHiddenSequences(roomId: string) {
  const rows = await servers[0].database
    .select()
    .from(roomEvents)
    .where(eq(roomEvents.roomId, roomId))
    .orderBy(roomEvents.sequence);
  const hiddenSequences: number[] = [];
  let isMember = true;
  for (const { type, sequence } of rows.map((row): RoomEvent => JSON.parse(row.frame))) {
    if (type === 'room.member.added') isMember = true;
    if (!isMember) hiddenSequences.push(sequence);
    if (type === 'room.member.removed') isMember = false;
  }
  return hiddenSequences;
}

/** Returns the events that do not directly follow their predecessor. Only the event of a rejoin may skip ahead. */
function listMisorderedEvents(events: RealtimeEvent[]) {
  const loggedEvents = events.filter((event) => 'sequence' in event);
  return loggedEvents.slice(1).filter((event, previousIndex) => {
    const step = event.sequence - loggedEvents[previousIndex].sequence;
    return event.type === 'room.member.added' ? step < 1 : step !== 1;
  });
}

it("delivers exactly a member's events, in order, under concurrent writes and connects on two processes", async () => {
  const property = fc.asyncProperty(
    fc.array(fc.array(actionArbitrary, { minLength: 6 }), { minLength: 3, maxLength: 3 }),
    async (actionLists) => {
      const { room, owner, member } = await createRoomFixture(servers[0]);
      const ownerClients = [owner, await createSession(servers[1], owner)];
      const memberPath = `/rooms/${room.id}/members/${member.id}`;
      const sockets = await Promise.all(servers.map((server) => connectSocket(server, member)));

      await Promise.all(
        actionLists.map(async (actions) => {
          for (const { kind, serverIndex } of actions) {
            if (kind === 'send') await sendTestMessage(ownerClients[serverIndex], room);
            if (kind === 'addMember') await ownerClients[serverIndex].put(memberPath);
            if (kind === 'removeMember') await ownerClients[serverIndex].delete(memberPath);
            if (kind === 'connect') sockets.push(await connectSocket(servers[serverIndex], member));
          }
        }),
      );
      await owner.put(memberPath);
      await sendTestMessage(owner, room, 'last');

      const hiddenSequences = await listHiddenSequences(room.id);
      for (const socket of sockets) {
        await socket.waitForMessage('last');
        expect(listMisorderedEvents(socket.events)).toEqual([]);
        expect(socket.listSequences().filter((sequence) => hiddenSequences.includes(sequence))).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
});
