import { buildRoomEntry } from '../../../../test/fixtures/entities';
import type { RoomListEntry } from '../../../types/rooms';
import { buildRoomListItems } from './room-list-items';

function listLabels(rooms: Partial<RoomListEntry>[]) {
  return buildRoomListItems(rooms.map(buildRoomEntry)).map((item) =>
    item.kind === 'header' ? item.title : item.room.id,
  );
}

it('groups rooms as Channels, Groups, Direct and Cross-team', () => {
  const labels = listLabels([
    { id: 'launch', type: 'crossTeam' },
    { id: 'jonas', type: 'direct' },
    { id: 'hiring', type: 'group' },
    { id: 'design', type: 'channel' },
  ]);

  expect(labels).toEqual(['Channels', 'design', 'Groups', 'hiring', 'Direct', 'jonas', 'Cross-team', 'launch']);
});

it('leaves out archived rooms', () => {
  expect(listLabels([{ archived: true }])).toEqual([]);
});
