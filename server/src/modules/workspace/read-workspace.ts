import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { users } from '../../db/schema/users.js';
import { workspaces } from '../../db/schema/workspace.js';
import { API_VERSION, SERVER_VERSION } from '../../lib/version.js';
import type { ServerContext } from '../context.js';
import type { Health, Workspace } from './schemas.js';

export async function getWorkspace(context: ServerContext, database: Queryable = context.database): Promise<Workspace> {
  const rows = await database.select().from(workspaces);
  const { id, name, retentionDefaults, pushPreviews, maxUploadBytes } = getSingleRow(rows);
  return { id, name, serverUrl: context.config.publicUrl, retentionDefaults, pushPreviews, maxUploadBytes };
}

export async function getHealth(context: ServerContext): Promise<Health> {
  const [workspace, adminCount] = await Promise.all([
    getWorkspace(context),
    context.database.$count(users, eq(users.role, 'admin')),
  ]);
  return {
    name: workspace.name,
    version: SERVER_VERSION,
    apiVersion: API_VERSION,
    signInMethods: context.mailer ? ['password', 'magicLink'] : ['password'],
    setupRequired: adminCount === 0,
  };
}
