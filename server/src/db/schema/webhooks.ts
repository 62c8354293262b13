import { bigint, boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { rooms } from './rooms.js';

/** The room events to which an outgoing webhook can subscribe. */
export const WEBHOOK_EVENT_TYPES = [
  'message.created',
  'message.updated',
  'message.deleted',
  'reaction.changed',
  'task.created',
  'task.updated',
  'task.moved',
  'task.deleted',
  'file.uploaded',
  'approval.changed',
  'room.member.added',
  'room.member.removed',
] as const;

export const TEST_EVENT_TYPE = 'webhook.test';

export const DELIVERY_ERROR_CODES = [
  'http_status',
  'timeout',
  'connection_failed',
  'private_target',
  'webhook_disabled',
  'content_erased',
] as const;

export const webhookDirection = pgEnum('webhook_direction', ['in', 'out']);
export const deliveryStatus = pgEnum('webhook_delivery_status', ['pending', 'retrying', 'delivered', 'failed']);

/** A webhook belongs to one room for life, and works only while `room_automations` also attaches it there. */
export const webhooks = pgTable(
  'webhooks',
  {
    id: idColumn(),
    name: text().notNull(),
    direction: webhookDirection().notNull(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    /** Null for an incoming webhook. */
    targetUrl: text(),
    events: text({ enum: WEBHOOK_EVENT_TYPES }).array().notNull().default([]),
    enabled: boolean().notNull().default(true),
    /** Encrypted rather than hashed, because HMAC needs the secret itself. */
    encryptedSecret: text().notNull(),
    secretSuffix: text().notNull(),
    createdAt: timestampColumn().notNull(),
    lastReceivedAt: timestampColumn(),
  },
  (table) => [index('webhooks_room_index').on(table.roomId)],
);

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    /** Sent as `webhook-id` with every attempt. */
    id: idColumn(),
    /** Increases with each delivery, and is the log's order and cursor. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    webhookId: uuid()
      .notNull()
      .references(() => webhooks.id, { onDelete: 'cascade' }),
    eventType: text({ enum: [...WEBHOOK_EVENT_TYPES, TEST_EVENT_TYPE] }).notNull(),
    /** The message, task or file whose content `payload` copies. */
    entityId: uuid(),
    /** The request body. Null once the entity is erased. */
    payload: text(),
    status: deliveryStatus().notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    responseStatus: integer(),
    errorCode: text({ enum: DELIVERY_ERROR_CODES }),
    createdAt: timestampColumn().notNull(),
    nextAttemptAt: timestampColumn(),
  },
  (table) => [
    index('webhook_deliveries_log_index').on(table.webhookId, table.position),
    index('webhook_deliveries_entity_index').on(table.entityId),
  ],
);

export type WebhookRow = typeof webhooks.$inferSelect;
export type WebhookDeliveryRow = typeof webhookDeliveries.$inferSelect;
