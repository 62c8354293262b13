import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { agents } from '../../db/schema/agents.js';
import { rooms } from '../../db/schema/rooms.js';
import { ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { requireActiveUsers } from '../users/require-active-users.js';
import { compilePattern } from './patterns.js';
import { requireValidSchedule } from './schedules.js';
import type { BotAction, BotDefinition, BotTrigger } from './schemas.js';
import { getActionTemplate, listValueNames } from './templates.js';
import { PAYLOAD_VALUE_PATTERN, TRIGGER_VALUE_NAMES } from './trigger-events.js';

/** Throws a `ValidationError` for a bad pattern or schedule. Returns the names of the values that `trigger` supplies. */
export function validateTrigger(trigger: BotTrigger, currentTime: Date): string[] {
  if (trigger.kind === 'schedule') requireValidSchedule(trigger, currentTime);
  const matchCount = 'pattern' in trigger && trigger.pattern ? compilePattern(trigger.pattern).groupCount() + 1 : 0;
  const matchNames = Array.from({ length: matchCount }, (_value, index) => `match.${index}`);
  return [...TRIGGER_VALUE_NAMES[trigger.kind], ...matchNames];
}

function requireKnownValues({ trigger, actions }: BotDefinition, triggerValueNames: string[]): void {
  const valueNames = new Set(triggerValueNames);
  const isKnown = (name: string) =>
    valueNames.has(name) || (trigger.kind === 'webhookReceived' && PAYLOAD_VALUE_PATTERN.test(name));

  for (const [index, action] of actions.entries()) {
    const unknownName = listValueNames(action).find((name) => !isKnown(name));
    if (unknownName) {
      const field = `actions.${index}.${getActionTemplate(action)?.field}`;
      const detail = `${field} uses the value "${unknownName}", expected one of ${[...valueNames].join(', ')}`;
      throw new ValidationError(field, 'unknown_template_value', detail);
    }
    if (action.kind === 'requestApproval') valueNames.add('approver.name');
  }
}

/** A private room that `actor` is not in gets the same answer as one that does not exist. */
async function requireVisibleRoom(database: Queryable, actor: Actor, field: string, roomId: string): Promise<void> {
  const roomCount = await database.$count(rooms, and(eq(rooms.id, roomId), matchVisibleRooms(rooms.id, actor)));
  if (roomCount === 0) throw new ValidationError(field, 'unknown_room', `${field} names no room that the caller sees`);
}

async function requireExistingAgent(database: Queryable, field: string, agentId: string): Promise<void> {
  const agentCount = await database.$count(agents, eq(agents.id, agentId));
  if (agentCount === 0) throw new ValidationError(field, 'unknown_agent', `${field} names no agent`);
}

async function requireTargets(database: Queryable, actor: Actor, field: string, action: BotAction): Promise<void> {
  if (action.kind === 'routeToRoom') await requireVisibleRoom(database, actor, `${field}.roomId`, action.roomId);
  if (action.kind === 'runAgent') await requireExistingAgent(database, `${field}.agentId`, action.agentId);
  if (action.kind === 'createTask')
    await requireActiveUsers(database, action.assigneeIds ?? [], `${field}.assigneeIds`);
  if (action.kind === 'requestApproval') {
    await requireActiveUsers(database, action.approverIds, `${field}.approverIds`);
    await requireActiveUsers(database, action.escalation?.approverIds ?? [], `${field}.escalation.approverIds`);
  }
}

/** Throws a `ValidationError` that names the first bad field of `definition`. */
export async function validateDefinition(
  { database, clock }: ServerContext,
  actor: Actor,
  definition: BotDefinition,
): Promise<void> {
  requireKnownValues(definition, validateTrigger(definition.trigger, clock.getCurrentTime()));
  for (const [index, action] of definition.actions.entries()) {
    const field = `actions.${index}`;
    if (action.kind === 'routeToRoom' && definition.trigger.kind === 'schedule') {
      throw new ValidationError(`${field}.kind`, 'nothing_to_route', 'routeToRoom needs a trigger other than schedule');
    }
    await requireTargets(database, actor, field, action);
  }
}
