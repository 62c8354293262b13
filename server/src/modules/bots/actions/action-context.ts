import type { RoomTransaction } from '../../rooms/change-room.js';
import type { StoredBotRun } from '../read-runs.js';

export interface SourceMessage {
  id: string;
  threadParentId: string | null;
}

export interface ActionContext {
  /** Of the run's room, or of the destination for `routeToRoom`. */
  transaction: RoomTransaction;
  run: StoredBotRun;
  /** The message that triggered the run, if one did. */
  sourceMessage?: SourceMessage;
}
