import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../../db/rows.js';
import { webhooks } from '../../../db/schema/webhooks.js';
import { encryptSecret } from '../../../lib/encryption.js';
import { NotFoundError } from '../../../lib/errors.js';
import { getSecretSuffix } from '../../../lib/tokens.js';
import { recordAuditEvent } from '../../audit/record-audit-event.js';
import { changeRoomAutomationsAs } from '../../automations/access.js';
import { deleteDefinition } from '../../automations/delete-definition.js';
import { detachFromUnownedPrivateRooms } from '../../automations/detach-from-rooms.js';
import { createDefinitionWriter } from '../../automations/write-definition.js';
import {
  announceAutomationChange,
  attachAutomation,
  setAutomationAttached,
} from '../../automations/write-room-automations.js';
import type { Actor, ServerContext } from '../../context.js';
import { findWebhookRow, getWebhook, requireWebhookRow } from './read-webhooks.js';
import type { CreateWebhookInput, IssuedWebhook, UpdateWebhookInput, Webhook } from './schemas.js';
import { validateWebhook } from './validate-webhook.js';

// A multiple of 3, so that the base64 text has no padding.
const SECRET_BYTES = 33;

const kind = 'webhook';
const writeWebhook = createDefinitionWriter(kind);

function generateSecret({ config }: ServerContext) {
  const secret = `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`;
  const encryptedSecret = encryptSecret(config.encryptionKey, secret);
  return { secret, columns: { encryptedSecret, secretSuffix: getSecretSuffix(secret) } };
}

function addCredentials({ config }: ServerContext, webhook: Webhook, secret: string): IssuedWebhook {
  const url = webhook.direction === 'in' ? `${config.publicUrl}/hooks/${webhook.id}` : undefined;
  return { ...webhook, secret, url };
}

export async function createWebhook(
  context: ServerContext,
  actor: Actor,
  input: CreateWebhookInput,
): Promise<IssuedWebhook> {
  await validateWebhook(context.config, input);
  const { secret, columns } = generateSecret(context);
  const webhookId = await changeRoomAutomationsAs(context, actor, { ...input, kind }, async (transaction) => {
    const { database, currentTime } = transaction;
    const values = { ...input, ...columns, createdAt: currentTime };
    const { id, name } = getSingleRow(await database.insert(webhooks).values(values).returning());
    await attachAutomation(transaction, { kind, id });
    const auditFields = { actorId: actor.id, targetId: id, targetName: name };
    await recordAuditEvent(context, database, { ...auditFields, action: 'webhook.created' });
    return id;
  });
  announceAutomationChange(context, kind);
  return addCredentials(context, await getWebhook(context, actor, webhookId), secret);
}

export async function updateWebhook(
  context: ServerContext,
  actor: Actor,
  { id, ...changes }: UpdateWebhookInput & { id: string },
): Promise<Webhook> {
  const previous = await requireWebhookRow(context.database, id);
  const webhook = { ...previous, ...changes };
  if (webhook.targetUrl !== previous.targetUrl || !isDeepStrictEqual(webhook.events, previous.events)) {
    await validateWebhook(context.config, webhook);
    await detachFromUnownedPrivateRooms(context, actor, { kind, id, name: previous.name });
  }
  await writeWebhook(context, actor, 'webhook.updated', async (database) => {
    await database
      .update(webhooks)
      .set({ ...changes, name: webhook.name })
      .where(eq(webhooks.id, id));
    return webhook;
  });
  return getWebhook(context, actor, id);
}

/** The previous secret stops working at once. */
export async function rotateWebhookSecret(context: ServerContext, actor: Actor, id: string): Promise<IssuedWebhook> {
  const { name, direction } = await requireWebhookRow(context.database, id);
  // An incoming webhook's secret lets its holder post in the room and trigger its bots.
  if (direction === 'in') await detachFromUnownedPrivateRooms(context, actor, { kind, id, name });
  const { secret, columns } = generateSecret(context);
  await writeWebhook(context, actor, 'webhook.secretRotated', async (database) => {
    await database.update(webhooks).set(columns).where(eq(webhooks.id, id));
    return { id, name };
  });
  return addCredentials(context, await getWebhook(context, actor, id), secret);
}

export async function deleteWebhook(context: ServerContext, actor: Actor, id: string): Promise<void> {
  const webhook = await requireWebhookRow(context.database, id);
  await deleteDefinition(context, actor, kind, webhook);
}

export async function setWebhookAttached(
  context: ServerContext,
  actor: Actor,
  input: { roomId: string; id: string; isAttached: boolean },
): Promise<void> {
  const webhook = await findWebhookRow(context.database, input.id);
  if (webhook?.roomId !== input.roomId) throw new NotFoundError('Webhook', input.id);
  await setAutomationAttached(context, actor, { ...input, kind });
}
