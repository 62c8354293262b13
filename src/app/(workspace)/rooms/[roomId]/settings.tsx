export { RoomSettingsScreen as default } from '../../../../features/rooms/settings/room-settings-screen';
