import { boolean, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';

export const USER_EMAIL_CONSTRAINT = 'users_email_unique';
export const USERNAME_CONSTRAINT = 'users_normalized_username_unique';

export const userRole = pgEnum('user_role', ['member', 'admin']);

export const users = pgTable('users', {
  id: idColumn(),
  displayName: text().notNull(),
  /** Lower-cased. */
  email: text().notNull().unique(USER_EMAIL_CONSTRAINT),
  username: text().notNull(),
  /** `foldCase(username)`, computed in Node because `lower()` depends on the cluster's locale. */
  normalizedUsername: text().notNull().unique(USERNAME_CONSTRAINT),
  /** Null for an account that has never set a password. */
  passwordHash: text(),
  avatarFileId: uuid(),
  role: userRole().notNull().default('member'),
  active: boolean().notNull().default(true),
  /** False for an imported account until its invitation is accepted. It can neither sign in nor get other mail. */
  claimed: boolean().notNull().default(true),
  createdAt: timestampColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type UserRole = UserRow['role'];
