import { getCachedRooms } from '../../src/api/rooms/room-cache';
import type { RoomListEntry } from '../../src/types/rooms';
import { listRooms } from '../fixtures/rooms';
import type { ConvergenceDomain } from './simulation';

function summarizeRooms(rooms: RoomListEntry[]) {
  // An entry's lastSequence advances only with the events that change the entry.
  return Object.fromEntries(
    rooms.map((room) => [room.id, { ...room, lastSequence: undefined, lastMessage: room.lastMessage?.plainText }]),
  );
}

export const roomsDomain: ConvergenceDomain = {
  actions: {
    changeTopic: ({ teammate, rooms, pickOne }) =>
      teammate.api.patch(`/rooms/${pickOne(rooms).id}`, { topic: pickOne(['Launch', 'Hiring', null]) }),
    setMember: ({ teammate, user, rooms, pickOne }) =>
      teammate.api.put(`/rooms/${pickOne(rooms).id}/members/${user.id}`, { role: pickOne(['owner', 'member']) }),
    // The user stays in the first room, so that the other actions always have a target.
    removeMember: ({ teammate, user, rooms, pickOne }) =>
      teammate.api.delete(`/rooms/${pickOne(rooms.slice(1)).id}/members/${user.id}`),
    async muteOnOtherDevice({ user, pickOne }) {
      await user.api.put(`/rooms/${pickOne(await listRooms(user)).id}/preferences`, { muted: pickOne([true, false]) });
    },
  },
  async assertConverged({ app }, joinedRooms) {
    expect(summarizeRooms(getCachedRooms(app.queryClient))).toEqual(summarizeRooms(joinedRooms));
  },
};
