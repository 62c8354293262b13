import type { AgentRunRow } from '../../../db/schema/agents.js';
import type { Proposal, ProposedChange } from '../../messages/agent-answer-schema.js';
import { postMessage } from '../../messages/post-message.js';
import type { Message } from '../../messages/schemas.js';
import type { RoomTransaction } from '../../rooms/change-room.js';
import { requireRoomTaskList } from '../../tasks/read-task-lists.js';
import type { GeneratedAnswer } from './generate-answer.js';

type AnsweredRun = Pick<
  AgentRunRow,
  'id' | 'agentId' | 'threadParentId' | 'requestedBy' | 'requesterKind' | 'requesterName' | 'prompt'
>;

async function createProposal(transaction: RoomTransaction, changes: ProposedChange[]): Promise<Proposal | null> {
  if (changes.length === 0) return null;
  const list = await requireRoomTaskList(transaction);
  return { listId: list.id, listName: list.name, changes, appliedIndexes: [], appliedAt: null };
}

export async function postAnswer(
  transaction: RoomTransaction,
  run: AnsweredRun,
  answer: GeneratedAnswer,
): Promise<Message> {
  return postMessage(transaction, {
    sender: { kind: 'agent', id: run.agentId, name: answer.agentName },
    content: answer.content,
    threadParentId: run.threadParentId,
    agentAnswer: {
      runId: run.id,
      requestedBy: run.requestedBy,
      requesterName: run.requesterName,
      // A bot's prompt can quote a message, and this copy would outlive that message.
      prompt: run.requesterKind === 'user' ? run.prompt : '',
      messageCount: answer.sourceIds.length,
      proposal: await createProposal(transaction, answer.changes),
    },
  });
}
