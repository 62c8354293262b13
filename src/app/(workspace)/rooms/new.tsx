export { NewRoomScreen as default } from '../../../features/rooms/form/new-room-screen';
