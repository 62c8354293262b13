import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/connection.js';
import { teamMembers, teams } from '../../db/schema/teams.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import type { Team } from './schemas.js';

async function selectTeams(database: Queryable, condition?: SQL): Promise<Team[]> {
  const rows = await database
    .select({
      id: teams.id,
      name: teams.name,
      createdAt: teams.createdAt,
      memberIds: sql<string[]>`array_remove(array_agg(${teamMembers.userId} ORDER BY ${teamMembers.userId}), NULL)`,
    })
    .from(teams)
    .leftJoin(teamMembers, eq(teamMembers.teamId, teams.id))
    .where(condition)
    .groupBy(teams.id)
    .orderBy(teams.normalizedName);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function listTeams(database: Queryable): Promise<List<Team>> {
  return { items: await selectTeams(database), nextCursor: null };
}

export async function getTeam(database: Queryable, teamId: string): Promise<Team> {
  const [team] = await selectTeams(database, eq(teams.id, teamId));
  if (!team) throw new NotFoundError('Team', teamId);
  return team;
}

/** Keeps the teams and their members from changing until the transaction ends. Returns the ids of those that exist. */
export async function lockTeams(transaction: Transaction, teamIds: string[]): Promise<string[]> {
  const rows = await transaction.select({ id: teams.id }).from(teams).where(inArray(teams.id, teamIds)).for('share');
  return rows.map((row) => row.id);
}
