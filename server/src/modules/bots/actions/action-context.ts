import type { RoomTransaction } from '../../rooms/change-room.js';
import type { StoredRun } from '../read-runs.js';

export interface SourceMessage {
  id: string;
  threadParentId: string | null;
}

export interface ActionContext {
  /** Of the run's room, or of the destination for `routeToRoom`. */
  transaction: RoomTransaction;
  run: StoredRun;
  /** The message that triggered the run, if one did. */
  sourceMessage?: SourceMessage;
}
