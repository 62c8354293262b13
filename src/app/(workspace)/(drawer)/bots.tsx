export { BotsScreen as default } from '../../../features/bots/bots-screen';
