import { hash } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { webhooks } from '../../../db/schema/webhooks.js';
import { decryptSecret } from '../../../lib/encryption.js';
import { ForbiddenError, UnauthorizedError } from '../../../lib/errors.js';
import { idSchema } from '../../../lib/schemas.js';
import { triggerWebhookBots } from '../../bots/trigger-bots.js';
import type { Actor, ServerContext } from '../../context.js';
import { parseContentWithMentions, type MessageContent } from '../../messages/message-content.js';
import { postMessage } from '../../messages/post-message.js';
import { findOriginalMessage } from '../../messages/read-message.js';
import { changeRoom, changeRoomAs, type RoomTransaction } from '../../rooms/change-room.js';
import { findWebhookRow, isAttachedWebhook } from '../webhooks/read-webhooks.js';
import { formatPayload } from './format-payload.js';
import { getHeader, parsePayload, type IncomingRequest } from './incoming-request.js';
import { hasValidSignature } from './verify-signature.js';

interface ExternalEvent {
  payload: unknown;
  content: MessageContent;
  /** Derived from the sender's delivery id, if it has one. */
  clientTempId?: string;
}

/** The same for an unknown, a disabled and a badly signed webhook, so that it reveals nothing. */
class InvalidSignatureError extends UnauthorizedError {
  constructor() {
    super('invalid_signature', 'The request has no valid HMAC-SHA256 signature of an enabled webhook');
  }
}

/** Returns undefined for GitHub's `ping`, which only checks the address. */
async function parseEvent({ database }: ServerContext, request: IncomingRequest): Promise<ExternalEvent | undefined> {
  const gitHubEventName = getHeader(request, 'x-github-event');
  if (gitHubEventName === 'ping') return undefined;
  const payload = parsePayload(request);
  const deliveryId = getHeader(request, 'webhook-id') || getHeader(request, 'x-github-delivery');
  return {
    payload,
    content: await parseContentWithMentions(database, formatPayload(payload, gitHubEventName)),
    // Hashed, because a header can be longer than an index entry.
    clientTempId: deliveryId ? hash('sha256', deliveryId, 'base64url') : undefined,
  };
}

async function postEvent(
  transaction: RoomTransaction,
  { id, name }: { id: string; name: string },
  { payload, content, clientTempId }: ExternalEvent,
): Promise<void> {
  const { database, room } = transaction;
  if (clientTempId && (await findOriginalMessage(database, { senderId: id, clientTempId, roomId: room.id }))) return;
  const message = await postMessage(transaction, { sender: { kind: 'bot', id, name }, content, clientTempId });
  await triggerWebhookBots(transaction, { message, payload });
}

/** Verifies a request to an incoming webhook and posts its payload in the webhook's room. */
export async function receiveWebhookRequest(
  context: ServerContext,
  webhookId: string,
  request: IncomingRequest,
): Promise<void> {
  const { database, config } = context;
  const webhook = idSchema.safeParse(webhookId).success ? await findWebhookRow(database, webhookId) : undefined;
  if (webhook?.direction !== 'in' || !webhook.enabled) throw new InvalidSignatureError();
  const secret = decryptSecret(config.encryptionKey, webhook.encryptedSecret);
  if (!hasValidSignature(request, secret)) throw new InvalidSignatureError();

  const event = await parseEvent(context, request);
  await changeRoom(context, webhook.roomId, async (transaction) => {
    // The attachment is checked under the room's lock, so that nothing is posted after a removal has committed.
    const { rowCount } = await transaction.database
      .update(webhooks)
      .set({ lastReceivedAt: transaction.currentTime })
      .where(and(eq(webhooks.id, webhook.id), isAttachedWebhook));
    if (!rowCount) throw new InvalidSignatureError();
    if (event) await postEvent(transaction, webhook, event);
  });
}

/** Posts a payload as the service account `actor`, for senders that can send a token but cannot sign. */
export async function postExternalEvent(
  context: ServerContext,
  actor: Actor,
  roomId: string,
  request: IncomingRequest,
): Promise<void> {
  const { id, serviceAccountName: name } = actor;
  if (!name) throw new ForbiddenError();
  const event = await parseEvent(context, request);
  await changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction) => {
    if (event) await postEvent(transaction, { id, name }, event);
  });
}
