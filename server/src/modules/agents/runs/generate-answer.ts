import type { AgentRow, AgentRunRow } from '../../../db/schema/agents.js';
import { SECOND_MS } from '../../../lib/clock.js';
import type { ServerContext } from '../../context.js';
import type { ProposedChange } from '../../messages/agent-answer-schema.js';
import type { MessageContent } from '../../messages/message-content.js';
import { requestCompletion, type CompletionRequest, type ToolCall } from '../model/model-client.js';
import { ModelError } from '../model/model-error.js';
import { requireProviderSettings } from '../model/read-provider.js';
import { runWithTimeout } from '../model/run-with-timeout.js';
import { PROPOSAL_TOOLS, resolveProposedChanges } from '../proposals/resolve-changes.js';
import { requireAgent } from '../read-agents.js';
import { createAnswerContent } from './answer-content.js';
import { buildPrompt } from './build-prompt.js';
import { PROPOSAL_INSTRUCTIONS } from './instructions.js';
import { createProgressPublisher } from './publish-run.js';
import { readRoomContext } from './read-context.js';

/** The time before the deadline at which the answer is posted without waiting longer for a proposal. */
const POSTING_MARGIN_MS = SECOND_MS;

export interface GeneratedAnswer {
  agentName: string;
  content: MessageContent;
  changes: ProposedChange[];
  /** The messages that the model was given. */
  sourceIds: string[];
}

function canProposeChanges(agent: AgentRow, { requesterKind, capability }: AgentRunRow): boolean {
  return (
    requesterKind === 'user' &&
    agent.capabilities.includes('automate') &&
    capability !== 'answer' &&
    capability !== 'generate'
  );
}

/** A request of its own, because a model that calls tools tends to write no text, and some servers refuse tools. */
async function requestToolCalls(
  { clock, logger }: ServerContext,
  run: AgentRunRow,
  request: CompletionRequest,
): Promise<ToolCall[]> {
  const timeoutMs = run.expiresAt.getTime() - clock.getCurrentTime().getTime() - POSTING_MARGIN_MS;
  try {
    const { toolCalls } = await runWithTimeout(timeoutMs, request.signal, (signal) =>
      requestCompletion({ ...request, system: PROPOSAL_INSTRUCTIONS, tools: PROPOSAL_TOOLS, signal }),
    );
    return toolCalls;
  } catch (error) {
    logger.info({ err: error, runId: run.id }, 'Tool request failed; the answer has no proposal');
    return [];
  }
}

/** Asks the model, and streams its text to the requester. Writes nothing. */
export async function generateAnswer(
  context: ServerContext,
  run: AgentRunRow,
  signal: AbortSignal,
): Promise<GeneratedAnswer> {
  const [agent, settings] = await Promise.all([
    requireAgent(context.database, run.agentId),
    requireProviderSettings(context),
  ]);
  const room = await readRoomContext(context.database, run, { includesTasks: agent.capabilities.includes('automate') });
  const { sources, ...prompt } = buildPrompt(agent, run, room, settings.maxContextTokens);
  const sourceIds = sources.messages.map((message) => message.id);
  const request = { ...prompt, connection: settings, model: agent.model, signal };

  const { text, isTruncated } = await requestCompletion({ ...request, onText: createProgressPublisher(context, run) });
  const content = createAnswerContent(isTruncated && text.trim() ? `${text}…` : text, sourceIds);
  if (!content.text) throw new ModelError('emptyAnswer');

  const toolCalls = canProposeChanges(agent, run) ? await requestToolCalls(context, run, request) : [];
  return { agentName: agent.name, content, changes: resolveProposedChanges(toolCalls, sources), sourceIds };
}
