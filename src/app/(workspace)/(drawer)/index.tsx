export { RoomListScreen as default } from '../../../features/rooms/list/room-list-screen';
