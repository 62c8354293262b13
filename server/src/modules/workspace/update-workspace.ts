import { getSingleRow } from '../../db/rows.js';
import type { AuditDetails } from '../../db/schema/audit.js';
import { workspaces } from '../../db/schema/workspace.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { getWorkspace } from './read-workspace.js';
import type { UpdateWorkspaceInput, Workspace } from './schemas.js';

function createAuditDetails({ retentionDefaults = {}, ...settings }: UpdateWorkspaceInput): AuditDetails {
  const retentionEntries = Object.entries(retentionDefaults).map(([type, days]) => [`retentionDefaults.${type}`, days]);
  return { ...settings, ...Object.fromEntries(retentionEntries) };
}

export async function updateWorkspace(
  context: ServerContext,
  actor: Actor,
  input: UpdateWorkspaceInput,
): Promise<Workspace> {
  const details = createAuditDetails(input);
  if (Object.keys(details).length === 0) return getWorkspace(context);

  const workspace = await context.database.transaction(async (transaction) => {
    const current = getSingleRow(await transaction.select().from(workspaces).for('no key update'));
    await transaction
      .update(workspaces)
      .set({ ...input, retentionDefaults: { ...current.retentionDefaults, ...input.retentionDefaults } });
    await recordAuditEvent(context, transaction, { action: 'workspace.updated', actorId: actor.id, details });
    return getWorkspace(context, transaction);
  });
  context.realtime.publishToWorkspace({ type: 'workspace.changed', data: {} });
  return workspace;
}
