export { RunHistoryScreen as default } from '../../../../features/bots/history/run-history-screen';
