export { PinnedScreen as default } from '../../../../features/messages/collections/pinned-screen';
