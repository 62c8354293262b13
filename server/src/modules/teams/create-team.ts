import { getSingleRow } from '../../db/rows.js';
import { teams } from '../../db/schema/teams.js';
import { foldCase } from '../../lib/text.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { rethrowTeamConflict } from './conflicts.js';
import { getTeam } from './read-teams.js';
import { replaceTeamMembers } from './replace-team-members.js';
import type { CreateTeamInput, Team } from './schemas.js';

export async function createTeam(context: ServerContext, actor: Actor, input: CreateTeamInput): Promise<Team> {
  const { name, memberIds } = input;
  const team = await context.database.transaction(async (transaction) => {
    const { id } = await transaction
      .insert(teams)
      .values({ name, normalizedName: foldCase(name), createdAt: context.clock.getCurrentTime() })
      .returning()
      .then(getSingleRow, rethrowTeamConflict);
    await replaceTeamMembers(transaction, id, memberIds);
    await recordAuditEvent(context, transaction, {
      action: 'team.created',
      actorId: actor.id,
      targetId: id,
      targetName: name,
      details: { memberCount: memberIds.length },
    });
    return getTeam(transaction, id);
  });
  context.realtime.publishToWorkspace({ type: 'team.changed', data: { teamId: team.id } });
  return team;
}
