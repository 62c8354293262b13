import { and, eq, inArray, or } from 'drizzle-orm';

import { agentRuns } from '../../db/schema/agents.js';
import type { RoomTransaction } from '../rooms/change-room.js';

/** Deletes the runs whose prompt quotes one of `messageIds` or was answered by one. A running one then aborts. */
export async function eraseAgentRuns({ database, room }: RoomTransaction, messageIds: string[]): Promise<void> {
  const { roomId, sourceMessageId, resultMessageId } = agentRuns;
  await database
    .delete(agentRuns)
    .where(and(eq(roomId, room.id), or(inArray(sourceMessageId, messageIds), inArray(resultMessageId, messageIds))));
}
