import type { RouteCase } from './route-cases.js';

/** Creates the case of a route under `/rooms/{id}` that needs nothing in the room. */
export function createRoomCase(body?: object): RouteCase {
  return { access: 'room', createRequest: ({ room }) => ({ path: { id: room.id }, body }) };
}
