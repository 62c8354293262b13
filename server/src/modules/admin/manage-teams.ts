import { eq } from 'drizzle-orm';

import { teams } from '../../db/schema/teams.js';
import { enqueueJob } from '../../jobs/queue.js';
import { NotFoundError } from '../../lib/errors.js';
import { foldCase } from '../../lib/text.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { reconcileTeamRoomsJob } from '../membership/jobs.js';
import { reconcileTeamRooms } from '../membership/team-changes.js';
import { rethrowTeamConflict } from '../teams/conflicts.js';
import { getTeam } from '../teams/read-teams.js';
import { replaceTeamMembers } from '../teams/replace-team-members.js';
import type { Team, UpdateTeamInput } from '../teams/schemas.js';

/** Returns the member list that `input` asks for, or undefined if it has no member field. */
function applyMemberChanges(team: Team, input: UpdateTeamInput): string[] | undefined {
  if (!input.memberIds && !input.addedMemberIds && !input.removedMemberIds) return undefined;
  const { memberIds = team.memberIds, addedMemberIds = [], removedMemberIds = [] } = input;
  const newMemberIds = new Set([...memberIds, ...addedMemberIds]);
  for (const userId of removedMemberIds) newMemberIds.delete(userId);
  return [...newMemberIds];
}

/** A user who leaves the team leaves its cross-team rooms. A user who joins it is not added to them. */
export async function updateTeam(
  context: ServerContext,
  actor: Actor,
  { teamId, ...input }: UpdateTeamInput & { teamId: string },
): Promise<Team> {
  const team = await context.database.transaction(async (transaction) => {
    const [current] = await transaction.select().from(teams).where(eq(teams.id, teamId)).for('no key update');
    if (!current) throw new NotFoundError('Team', teamId);

    const { name = current.name } = input;
    const memberIds = applyMemberChanges(await getTeam(transaction, teamId), input);
    await transaction
      .update(teams)
      .set({ name, normalizedName: foldCase(name) })
      .where(eq(teams.id, teamId))
      .catch(rethrowTeamConflict);
    if (memberIds) await replaceTeamMembers(transaction, teamId, memberIds);
    await recordAuditEvent(context, transaction, {
      action: 'team.updated',
      actorId: actor.id,
      targetId: teamId,
      targetName: name,
      details: memberIds && { memberCount: memberIds.length },
    });
    await enqueueJob(transaction, reconcileTeamRoomsJob, { teamId });
    return getTeam(transaction, teamId);
  });
  context.realtime.publishToWorkspace({ type: 'team.changed', data: { teamId } });
  await reconcileTeamRooms(context, teamId);
  return team;
}

/** The team's cross-team rooms keep their members. */
export async function deleteTeam(context: ServerContext, actor: Actor, teamId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const [team] = await transaction.delete(teams).where(eq(teams.id, teamId)).returning();
    if (!team) throw new NotFoundError('Team', teamId);
    await recordAuditEvent(context, transaction, {
      action: 'team.deleted',
      actorId: actor.id,
      targetId: teamId,
      targetName: team.name,
    });
    await enqueueJob(transaction, reconcileTeamRoomsJob, { teamId });
  });
  context.realtime.publishToWorkspace({ type: 'team.changed', data: { teamId } });
  await reconcileTeamRooms(context, teamId);
}
