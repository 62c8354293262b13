export { NewBotScreen as default } from '../../../features/bots/editor/bot-screen';
