import { workspaces } from '../../db/schema/workspace.js';
import type { ServerContext } from '../context.js';

/** Creates the workspace row on the first start. */
export async function initializeWorkspace({ database }: ServerContext): Promise<void> {
  await database.insert(workspaces).values({}).onConflictDoNothing();
}
