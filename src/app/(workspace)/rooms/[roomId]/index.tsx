export { RoomScreen as default } from '../../../../features/messages/room-screen';
