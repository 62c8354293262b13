import type { AutomationKind } from '../../db/schema/automations.js';
import { ForbiddenError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { changeRoomAs, type RoomTransaction } from '../rooms/change-room.js';
import { isAdmin } from '../users/read-users.js';

/**
 * `changeRoom` for an actor who may attach and detach automations of `kind` there: an owner, an admin if the room is a
 * channel, and any member of a direct room if `kind` is `agent`.
 */
export function changeRoomAutomationsAs<Result>(
  context: ServerContext,
  actor: Actor,
  { roomId, kind }: { roomId: string; kind: AutomationKind },
  change: (transaction: RoomTransaction) => Promise<Result>,
): Promise<Result> {
  return changeRoomAs(context, actor, { roomId, permission: 'read' }, async (transaction, { roomType, role }) => {
    const isAllowed =
      role === 'owner' ||
      (roomType === 'direct' && kind === 'agent') ||
      (roomType === 'channel' && (await isAdmin(transaction.database, actor.id)));
    if (!isAllowed) throw new ForbiddenError();
    return change(transaction);
  });
}
