export { ArchivedRoomsScreen as default } from '../../../features/rooms/browse/archived-rooms-screen';
