import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { userRole, users } from './users.js';

/** Accepting or revoking an invitation deletes its row. An expired one stays, so that an admin can resend it. */
export const invitations = pgTable('invitations', {
  id: idColumn(),
  email: text().notNull().unique('invitations_email_unique'),
  role: userRole().notNull(),
  codeHash: text().notNull().unique('invitations_code_hash_unique'),
  /** Only such a code claims an imported account, and no admin sees it. */
  isForImportedUser: boolean().notNull(),
  /** Null if the operator issued the code. */
  invitedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
  createdAt: timestampColumn().notNull(),
  expiresAt: timestampColumn().notNull(),
});

export type InvitationRow = typeof invitations.$inferSelect;
