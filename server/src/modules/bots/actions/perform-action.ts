import { MAX_PROMPT_LENGTH } from '../../agents/runs/schemas.js';
import { enqueueAgentRun } from '../../agents/runs/start-run.js';
import { filterActiveMembers } from '../../rooms/member-filters.js';
import { insertTask } from '../../tasks/create-task.js';
import { MAX_TASK_TITLE_LENGTH } from '../../tasks/schemas.js';
import type { ActionOfKind, BotAction } from '../schemas.js';
import type { ActionContext } from './action-context.js';
import { postBotMessage, renderMessageContent, renderRequiredText } from './post-bot-message.js';
import { requestApproval } from './request-approval.js';
import { routeToRoom } from './route-to-room.js';

/** A bot that was triggered inside a thread answers there, whatever `inThread` is. */
async function postTemplateMessage(
  actionContext: ActionContext,
  { text, inThread }: ActionOfKind<'postMessage'>,
): Promise<void> {
  const { sourceMessage } = actionContext;
  await postBotMessage(actionContext, {
    content: await renderMessageContent(actionContext, text),
    threadParentId: sourceMessage?.threadParentId ?? (inThread ? sourceMessage?.id : null),
  });
}

async function createBotTask(actionContext: ActionContext, action: ActionOfKind<'createTask'>): Promise<void> {
  const { transaction, run, sourceMessage } = actionContext;
  const fields = {
    title: renderRequiredText(actionContext, action.title, MAX_TASK_TITLE_LENGTH).replace(/\s+/g, ' '),
    priority: action.priority,
    assigneeIds: await filterActiveMembers(transaction, action.assigneeIds ?? []),
    sourceMessageId: sourceMessage?.id,
  };
  await insertTask(transaction, { id: run.botId }, fields);
}

/** Only queues the agent's run, so the bot's next action does not wait for the answer. */
async function askAgent(actionContext: ActionContext, { agentId, prompt }: ActionOfKind<'runAgent'>): Promise<void> {
  const { transaction, run, sourceMessage } = actionContext;
  await enqueueAgentRun(transaction, {
    agentId,
    prompt: renderRequiredText(actionContext, prompt, MAX_PROMPT_LENGTH),
    threadParentId: sourceMessage?.threadParentId,
    sourceMessageId: sourceMessage?.id,
    requester: { kind: 'bot', id: run.botId, name: run.botName },
  });
}

/** Throws an `HttpError` if the action is refused, as in an archived room. */
export function performAction(actionContext: ActionContext, action: BotAction): Promise<void> {
  switch (action.kind) {
    case 'postMessage':
      return postTemplateMessage(actionContext, action);
    case 'routeToRoom':
      return routeToRoom(actionContext);
    case 'createTask':
      return createBotTask(actionContext, action);
    case 'requestApproval':
      return requestApproval(actionContext, action);
    case 'runAgent':
      return askAgent(actionContext, action);
  }
}
