export { EditRoomScreen as default } from '../../../../features/rooms/form/edit-room-screen';
