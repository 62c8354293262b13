export { MessageLinkScreen as default } from '../../../features/messages/message-link-screen';
