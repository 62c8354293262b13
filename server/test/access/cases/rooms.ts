import { createUser } from '../../support/users.js';
import { createRoomCase } from '../room-case.js';
import type { RouteCases, RouteFixture } from '../route-cases.js';

function getMemberPath({ room, member }: RouteFixture) {
  return { id: room.id, userId: member.id };
}

export const cases: RouteCases = {
  listJoinedRooms: { access: 'filtered' },
  listChannels: { access: 'user' },
  createRoom: { access: 'user', createRequest: () => ({ body: { type: 'channel', name: 'design' } }) },

  getRoom: createRoomCase(),
  getRoomListEntry: createRoomCase(),
  updateRoom: createRoomCase({ topic: 'Spring launch' }),
  deleteRoom: createRoomCase(),
  setRoomPreferences: createRoomCase({ muted: true }),

  listRoomMembers: createRoomCase(),
  addRoomMembers: {
    access: 'room',
    async createRequest({ server, room }) {
      const newMember = await createUser(server);
      return { path: { id: room.id }, body: { userIds: [newMember.id] } };
    },
  },
  setRoomMember: {
    access: 'room',
    createRequest: (fixture) => ({ path: getMemberPath(fixture), body: { role: 'owner' } }),
  },
  removeRoomMember: { access: 'room', createRequest: (fixture) => ({ path: getMemberPath(fixture) }) },
  listMemberSuggestions: createRoomCase(),
  dismissMemberSuggestion: { access: 'room', createRequest: (fixture) => ({ path: getMemberPath(fixture) }) },
};
