import { addMilliseconds, MINUTE_MS } from '../../src/lib/clock.js';
import { createAgent, setAgentAttached } from '../../src/modules/agents/manage-agents.js';
import { DEFAULT_AGENT } from '../../src/modules/agents/model/test-provider.js';
import { saveModelProvider } from '../../src/modules/agents/model/write-provider.js';
import { resolveProposedChanges } from '../../src/modules/agents/proposals/resolve-changes.js';
import { createAnswerContent } from '../../src/modules/agents/runs/answer-content.js';
import { postAnswer } from '../../src/modules/agents/runs/post-answer.js';
import { readRoomContext } from '../../src/modules/agents/runs/read-context.js';
import type { Agent } from '../../src/modules/agents/schemas.js';
import type { Message } from '../../src/modules/messages/schemas.js';
import { changeRoom } from '../../src/modules/rooms/change-room.js';
import type { User } from '../../src/modules/users/schemas.js';
import { findDueDate } from '../fake-model/compose-tool-calls.js';
import { FAKE_MODEL_NAME } from '../fake-model/fake-model-server.js';
import type { DesignMessages } from './channel-messages.js';
import type { SampleContext } from './context.js';
import type { SampleUsers } from './people.js';
import type { SampleRooms } from './rooms.js';

// The numbers count the onboarding thread's messages, starting at its parent.
const SUMMARY_TEXT = [
  '**Decided:** onboarding drops to three steps and loses the tour [5]',
  '**Still open:** whether to ask for notifications on first launch [7]',
].join('\n');

async function seedSummary(context: SampleContext, agent: Agent, requester: User, parent: Message): Promise<void> {
  const run = {
    id: crypto.randomUUID(),
    agentId: agent.id,
    roomId: parent.roomId,
    threadParentId: parent.id,
    requestedBy: requester.id,
    requesterKind: 'user',
    requesterName: requester.displayName,
    prompt: '',
  } as const;
  const sources = await readRoomContext(context.database, run, { includesTasks: true });
  const sourceIds = sources.messages.map((message) => message.id);
  const toolCalls = [
    { title: 'Cut onboarding to three steps', assignee: 'jonas', dueDate: findDueDate('Thursday'), source: 5 },
    { title: 'Decide on the notification prompt', assignee: 'amara', source: 8 },
  ].map((input) => ({ toolName: 'create_task', input }));

  const answer = {
    agentName: agent.name,
    content: createAnswerContent(SUMMARY_TEXT, sourceIds),
    changes: resolveProposedChanges(toolCalls, sources),
    sourceIds,
  };
  await changeRoom(context, parent.roomId, (transaction) => postAnswer(transaction, run, answer));
}

export async function seedAgents(
  context: SampleContext,
  { maya }: SampleUsers,
  rooms: SampleRooms,
  messages: DesignMessages,
  modelUrl: string,
): Promise<void> {
  context.clock.setTime(addMilliseconds(new Date(messages.welcomeTextReply.createdAt), MINUTE_MS));
  const assistant = await createAgent(context, maya, { ...DEFAULT_AGENT, model: FAKE_MODEL_NAME });
  const copywriter = await createAgent(context, maya, {
    name: 'Copywriter',
    description: 'Writes in our house style',
    systemPrompt: 'Write in plain British English. Use short sentences and no exclamation marks.',
    model: FAKE_MODEL_NAME,
    capabilities: ['generate'],
  });
  await saveModelProvider(context, maya, { baseUrl: modelUrl, maxContextTokens: 8192 });

  for (const room of [rooms.design, rooms.engineering, rooms.general]) {
    await setAgentAttached(context, maya, { roomId: room.id, agentId: assistant.id, isAttached: true });
  }
  await setAgentAttached(context, maya, { roomId: rooms.design.id, agentId: copywriter.id, isAttached: true });
  await seedSummary(context, assistant, maya, messages.onboardingReview);
}
