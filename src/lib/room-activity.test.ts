import { buildMessage, buildRoomEntry } from '../../test/fixtures/entities';
import { sortRoomsByActivity } from './room-activity';

it('puts the most recently active room first', () => {
  const lastMessage = buildMessage({ createdAt: '2027-02-01T09:00:00.000Z' });
  const rooms = [buildRoomEntry({ id: 'inactive' }), buildRoomEntry({ id: 'active', lastMessage })];

  expect(sortRoomsByActivity(rooms).map((room) => room.id)).toEqual(['active', 'inactive']);
});
