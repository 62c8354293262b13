export { BotScreen as default } from '../../../../features/bots/editor/bot-screen';
