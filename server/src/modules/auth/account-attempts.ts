import { and, eq, lte, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { accountAttempts, type accountAttemptKind } from '../../db/schema/sign-in.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../lib/clock.js';
import { RateLimitError } from '../../lib/errors.js';
import type { ServerContext } from '../context.js';

type AttemptKind = (typeof accountAttemptKind.enumValues)[number];

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_ATTEMPTS: Record<AttemptKind, number> = { password: 10, magicLink: 5 };

/** Counts an attempt and throws past the limit. Call it before the attempt, so that parallel requests all count. */
export async function countAccountAttempt(context: ServerContext, kind: AttemptKind, email: string): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const isExpired = lte(accountAttempts.expiresAt, currentTime);
  const { attemptCount, expiresAt } = await context.database
    .insert(accountAttempts)
    .values({ kind, email, attemptCount: 1, expiresAt: addMilliseconds(currentTime, WINDOW_MS) })
    .onConflictDoUpdate({
      target: [accountAttempts.kind, accountAttempts.email],
      set: {
        attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${accountAttempts.attemptCount} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${accountAttempts.expiresAt} END`,
      },
    })
    .returning()
    .then(getSingleRow);

  if (attemptCount > MAX_ATTEMPTS[kind]) {
    throw new RateLimitError(Math.ceil((expiresAt.getTime() - currentTime.getTime()) / SECOND_MS));
  }
}

export async function resetAccountAttempts(database: Queryable, kind: AttemptKind, email: string): Promise<void> {
  await database.delete(accountAttempts).where(and(eq(accountAttempts.kind, kind), eq(accountAttempts.email, email)));
}
