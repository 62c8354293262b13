import { Command } from 'commander';

import { runRetention } from '../modules/retention/run-retention.js';
import { withServerContext } from './with-context.js';

export const runRetentionCommand = new Command('run-retention')
  .description('delete expired messages now, as the nightly job does')
  .action(async (_options, command: Command) => {
    const { status, messageCount, roomCount } = await withServerContext(runRetention);
    console.log(`Messages deleted: ${messageCount}\nRooms affected: ${roomCount}`);
    if (status === 'failed') command.error('error: retention failed for some rooms; the log above names them');
  });
