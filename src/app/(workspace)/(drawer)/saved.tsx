export { SavedScreen as default } from '../../../features/messages/collections/saved-screen';
