import { eq } from 'drizzle-orm';
import { vi } from 'vitest';

import { rooms } from '../../src/db/schema/rooms.js';
import { createRoom } from '../../src/modules/membership/create-room.js';
import type { CreateRoomInput, RoomListEntry } from '../../src/modules/membership/schemas.js';
import type { RoomMember } from '../../src/modules/rooms/schemas.js';
import type { TestClient } from './client.js';
import type { TestServer } from './server.js';
import { createUser } from './users.js';

/** Creates a private group unless `fields` gives another type. */
export async function createTestRoom(server: TestServer, owner: { id: string }, fields: Partial<CreateRoomInput> = {}) {
  const name = `room-${crypto.randomUUID().slice(0, 8)}`;
  const { room } = await createRoom(server.context, owner, { type: 'group', name, ...fields });
  return room;
}

/** Creates a room with an owner and a member, and a third user who is not in it. */
export async function createRoomFixture(server: TestServer, fields: Partial<CreateRoomInput> = {}) {
  const owner = await createUser(server, { displayName: 'Maya Lind' });
  const member = await createUser(server, { displayName: 'Jonas Weber' });
  const outsider = await createUser(server, { displayName: 'Priya Nair' });
  const room = await createTestRoom(server, owner, { ...fields, memberIds: [member.id, ...(fields.memberIds ?? [])] });
  return { room, owner, member, outsider };
}

export async function fetchRoomEntry(client: TestClient, room: { id: string }): Promise<RoomListEntry> {
  return (await client.get(`/rooms/${room.id}/entry`)).json();
}

export async function fetchRolesByUserId(client: TestClient, room: { id: string }) {
  const { items } = (await client.get(`/rooms/${room.id}/members`)).json<{ items: RoomMember[] }>();
  return Object.fromEntries(items.map((member) => [member.userId, member.role]));
}

/** Deletes the room of the next room transaction just before that transaction starts. */
export function deleteNextWrittenRoom(server: TestServer) {
  const { roomWriteQueue } = server.context;
  vi.spyOn(roomWriteQueue, 'run').mockImplementationOnce(async (roomId, operation) => {
    await server.database.delete(rooms).where(eq(rooms.id, roomId));
    return roomWriteQueue.run(roomId, operation);
  });
}
