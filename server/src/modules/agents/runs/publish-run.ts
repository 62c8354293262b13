import type { AgentRunRow } from '../../../db/schema/agents.js';
import type { ServerContext } from '../../context.js';
import { serializeRunState } from './read-runs.js';

/** Keeps an event within a NOTIFY payload even if JSON escapes every code point. */
const MAX_DELTA_LENGTH = 1000;

export function publishRunState({ realtime }: ServerContext, run: AgentRunRow): void {
  if (run.requesterKind === 'bot') return;
  realtime.publishToUser(run.requestedBy, {
    type: 'agent.run.updated',
    roomId: run.roomId,
    data: serializeRunState(run),
  });
}

/** Returns a function that streams the next piece of the answer to the requester's devices. */
export function createProgressPublisher({ realtime }: ServerContext, run: AgentRunRow): (text: string) => void {
  let offset = 0;
  return (text) => {
    if (run.requesterKind === 'bot') return;
    const codePoints = [...text];
    while (codePoints.length > 0) {
      const chunk = codePoints.splice(0, MAX_DELTA_LENGTH);
      const data = { runId: run.id, offset, delta: chunk.join('') };
      realtime.publishToUser(run.requestedBy, { type: 'agent.run.progress', roomId: run.roomId, data });
      offset += chunk.length;
    }
  };
}
