import { bigint, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns.js';
import { users } from './users.js';

export const AUDIT_ACTIONS = [
  'user.signedIn',
  'user.signInFailed',
  'user.joined',
  'user.passwordChanged',
  'user.roleChanged',
  'user.deactivated',
  'user.reactivated',
  'user.sessionsRevoked',
  'admin.created',
  'admin.passwordReset',
  'invitation.created',
  'invitation.resent',
  'invitation.revoked',
  'team.created',
  'team.updated',
  'team.deleted',
  'room.memberRoleChanged',
  'room.retentionChanged',
  'room.deleted',
  'modelProvider.updated',
  'modelProvider.deleted',
  'agent.created',
  'agent.updated',
  'agent.deleted',
  'bot.created',
  'bot.updated',
  'bot.deleted',
  'webhook.created',
  'webhook.updated',
  'webhook.secretRotated',
  'webhook.deleted',
  'serviceAccount.created',
  'serviceAccount.renamed',
  'serviceAccount.tokenIssued',
  'serviceAccount.tokenRevoked',
  'serviceAccount.deleted',
  'apiToken.created',
  'apiToken.revoked',
  'retention.runRequested',
  'workspace.slackImported',
  'workspace.updated',
  'workspace.sessionsRevoked',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
export type AuditDetails = Record<string, string | number | boolean | null>;

export const auditEvents = pgTable('audit_events', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  action: text().$type<AuditAction>().notNull(),
  /** Null for an operator's command and for a failed sign-in. */
  actorId: uuid().references(() => users.id),
  targetId: uuid(),
  /** The target's name at that time, which outlives the target. */
  targetName: text(),
  details: jsonb().$type<AuditDetails>().notNull().default({}),
  ipAddress: text(),
  createdAt: timestampColumn().notNull(),
});
