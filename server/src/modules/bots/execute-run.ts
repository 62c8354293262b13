import { and, eq, isNull } from 'drizzle-orm';

import { botRuns } from '../../db/schema/bots.js';
import { messages } from '../../db/schema/messages.js';
import type { JobAttempt } from '../../jobs/handlers.js';
import { HttpError } from '../../lib/errors.js';
import type { ServerContext } from '../context.js';
import { createPlainContent } from '../messages/message-content.js';
import { changeRoom, type RoomTransaction } from '../rooms/change-room.js';
import type { SourceMessage } from './actions/action-context.js';
import { performAction } from './actions/perform-action.js';
import { postBotMessage } from './actions/post-bot-message.js';
import { extractCommand } from './patterns.js';
import { requireBot } from './read-bots.js';
import { findBotRun, lockBotRun, type StoredBotRun } from './read-runs.js';
import { finishBotRun } from './write-runs.js';

/** Returns the message unless it is deleted. The lock makes a concurrent deletion wait, and then see any routed copy. */
async function lockSourceMessage({ database }: RoomTransaction, messageId: string): Promise<SourceMessage | undefined> {
  const [message] = await database
    .select({ id: messages.id, threadParentId: messages.threadParentId })
    .from(messages)
    .where(and(eq(messages.id, messageId), isNull(messages.deletedAt)))
    .for('share');
  return message;
}

/** Performs one action and counts it in the same transaction, so that it happens exactly once. */
async function performNextAction(transaction: RoomTransaction, expectedRun: StoredBotRun): Promise<void> {
  const run = await lockBotRun(transaction.database, expectedRun.id);
  if (run?.status !== 'running' || run.completedActionCount !== expectedRun.completedActionCount) return;

  const action = run.actions[run.completedActionCount];
  if (!action) return finishBotRun(transaction, run.id, { status: 'succeeded' });
  const sourceMessage = run.sourceMessageId ? await lockSourceMessage(transaction, run.sourceMessageId) : undefined;
  if (run.sourceMessageId && !sourceMessage) return finishBotRun(transaction, run.id, { status: 'cancelled' });

  await performAction({ transaction, run, sourceMessage }, action);
  await transaction.database
    .update(botRuns)
    .set({
      completedActionCount: run.completedActionCount + 1,
      status: action.kind === 'requestApproval' ? 'waiting' : 'running',
    })
    // The action may have ended the run.
    .where(and(eq(botRuns.id, run.id), eq(botRuns.status, 'running')));
}

/** Answers the command that started `run`, whose sender would otherwise wait for nothing. */
async function reportCommandFailure(transaction: RoomTransaction, run: StoredBotRun): Promise<void> {
  if (!run.sourceMessageId || transaction.room.archived) return;
  const { trigger } = await requireBot(transaction.database, run.botId);
  const command = trigger.kind === 'messageMatched' ? extractCommand(trigger.pattern) : null;
  const sourceMessage = await lockSourceMessage(transaction, run.sourceMessageId);
  if (!command || !sourceMessage) return;

  const content = createPlainContent(`I couldn't finish /${command}. Ask a workspace admin to check this bot.`);
  await postBotMessage({ transaction, run }, { content, threadParentId: sourceMessage.threadParentId });
}

function failRun(context: ServerContext, { id, roomId }: StoredBotRun, errorCode: string): Promise<void> {
  return changeRoom(context, roomId, async (transaction) => {
    const run = await lockBotRun(transaction.database, id);
    if (run?.status === 'running') await reportCommandFailure(transaction, run);
    await finishBotRun(transaction, id, { status: 'failed', errorCode });
  });
}

/**
 * Performs a run's remaining actions until it ends or waits for an approval. A refused action fails the run at once.
 * Any other error is thrown so that the job is retried, and fails the run only on the last attempt.
 */
export async function executeBotRun(
  context: ServerContext,
  runId: string,
  { isLastAttempt }: Pick<JobAttempt, 'isLastAttempt'>,
): Promise<void> {
  let run = await findBotRun(context.database, runId);
  while (run?.status === 'running') {
    const expectedRun = run;
    const action = run.actions[run.completedActionCount];
    const targetRoomId = action?.kind === 'routeToRoom' ? action.roomId : run.roomId;
    try {
      await changeRoom(context, targetRoomId, (transaction) => performNextAction(transaction, expectedRun));
    } catch (error) {
      if (error instanceof HttpError) return failRun(context, run, error.code);
      if (isLastAttempt) await failRun(context, run, 'internal_error');
      throw error;
    }
    run = await findBotRun(context.database, runId);
  }
}
