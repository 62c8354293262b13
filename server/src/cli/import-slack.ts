import { Command } from 'commander';

import { SECOND_MS } from '../lib/clock.js';
import { SlackExportError } from '../modules/slack-import/archive.js';
import { importSlackExport, type ImportProgress } from '../modules/slack-import/import-slack.js';
import { withServerContext } from './with-context.js';

/** Prints at most one line a second, to standard error, so that standard output holds only the summary. */
function createProgressPrinter(): (progress: ImportProgress) => void {
  let nextPrintTimeMs = 0;
  return ({ conversationNumber, conversationCount, messageCount }) => {
    if (performance.now() < nextPrintTimeMs) return;
    nextPrintTimeMs = performance.now() + SECOND_MS;
    console.error(`Conversation ${conversationNumber} of ${conversationCount}; messages imported: ${messageCount}`);
  };
}

export const importSlackCommand = new Command('import-slack')
  .description('import the users, conversations and messages of a Slack export')
  .argument('<archive>', 'path of the ZIP file')
  .action(async (archivePath: string, _options, command: Command) => {
    try {
      const report = await withServerContext((context) =>
        importSlackExport(context, archivePath, createProgressPrinter()),
      );
      console.log(report.formatSummary());
    } catch (error) {
      if (error instanceof SlackExportError) command.error(`error: ${error.message}`);
      throw error;
    }
  });
