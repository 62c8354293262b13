import { ConflictError, ForbiddenError, HttpError, NotFoundError, ValidationError } from '../../../lib/errors.js';
import type { Actor, ServerContext } from '../../context.js';
import type { ProposedChange } from '../../messages/agent-answer-schema.js';
import { changeMessageAs, updateMessage } from '../../messages/change-message.js';
import { findMessage, requireUndeletedMessage } from '../../messages/read-message.js';
import type { Message } from '../../messages/schemas.js';
import type { RoomTransaction } from '../../rooms/change-room.js';
import { insertTask } from '../../tasks/create-task.js';
import { requireRoomTaskList } from '../../tasks/read-task-lists.js';
import { requireTaskRow } from '../../tasks/read-tasks.js';
import { applyTaskChange } from '../../tasks/update-task.js';
import type { ApplyProposalInput } from './schemas.js';

async function applyChange(
  transaction: RoomTransaction,
  actor: Actor,
  change: ProposedChange,
  { listId, messageId }: { listId: string; messageId: string },
): Promise<void> {
  const { taskId, title } = change;
  if (change.kind === 'createTask') {
    const assigneeIds = change.assigneeId ? [change.assigneeId] : [];
    // Retention deletes the source before the answer, which is newer.
    const source = change.sourceMessageId ? await findMessage(transaction.database, change.sourceMessageId) : undefined;
    const sourceMessageId = source?.id ?? messageId;
    await insertTask(transaction, actor, {
      id: taskId,
      listId,
      title,
      assigneeIds,
      dueAt: change.dueAt,
      sourceMessageId,
    });
  } else if (change.kind === 'assignTask') {
    const { assigneeIds } = await requireTaskRow(transaction.database, taskId, transaction.room.id);
    await applyTaskChange(transaction, actor, {
      taskId,
      assigneeIds: [...new Set([...assigneeIds, change.assigneeId])],
    });
  } else {
    await applyTaskChange(transaction, actor, { taskId, stage: change.stage });
  }
}

/** Applies the chosen changes as the requester: all of them or none, and only once. */
export function applyProposal(
  context: ServerContext,
  actor: Actor,
  { messageId, changeIndexes, listId }: ApplyProposalInput & { messageId: string },
): Promise<Message> {
  return changeMessageAs(context, actor, messageId, async (transaction, message) => {
    requireUndeletedMessage(message);
    const { agentAnswer } = message;
    if (!agentAnswer?.proposal) throw new NotFoundError('Proposal', messageId);
    if (agentAnswer.requestedBy !== actor.id) throw new ForbiddenError();
    const { changes, appliedAt } = agentAnswer.proposal;
    if (appliedAt) throw new ConflictError('proposal_already_applied', `The proposal was applied at ${appliedAt}`);

    const list = await requireRoomTaskList(transaction, listId ?? agentAnswer.proposal.listId);
    for (const index of changeIndexes) {
      const change = changes[index];
      if (!change) {
        throw new ValidationError(
          'changeIndexes',
          'unknown_change',
          `index is ${index}, expected less than ${changes.length}`,
        );
      }
      await applyChange(transaction, actor, change, { listId: list.id, messageId }).catch((error: unknown) => {
        // The field names the change, so that the requester knows which one to leave out.
        throw error instanceof HttpError
          ? new ValidationError(`changes.${index}`, 'change_outdated', error.message)
          : error;
      });
    }

    const proposal = {
      listId: list.id,
      listName: list.name,
      changes,
      appliedIndexes: changeIndexes,
      appliedAt: transaction.currentTime.toISOString(),
    };
    return updateMessage(transaction, messageId, 'message.updated', { agentAnswer: { ...agentAnswer, proposal } });
  });
}
