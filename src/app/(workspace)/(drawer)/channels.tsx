export { BrowseChannelsScreen as default } from '../../../features/rooms/browse/browse-channels-screen';
