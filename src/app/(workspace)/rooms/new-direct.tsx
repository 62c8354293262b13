export { NewDirectRoomScreen as default } from '../../../features/rooms/form/new-direct-room-screen';
