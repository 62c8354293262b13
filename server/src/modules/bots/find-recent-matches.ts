import { setImmediate } from 'node:timers/promises';

import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.js';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../lib/clock.js';
import type { Actor, ServerContext } from '../context.js';
import { requireMessage } from '../messages/read-message.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { createPatternMatcher } from './patterns.js';
import type { TestRun } from './schemas.js';

const SCAN_PERIOD_MS = 30 * DAY_MS;
const SCAN_TIMEOUT_MS = SECOND_MS;
const MAX_SCANNED_COUNT = 2000;
const RETURNED_MESSAGE_COUNT = 3;

/** Tests `pattern` against the latest messages that people sent in the rooms that `actor` can see. */
export async function findRecentMatches(
  { database, clock }: ServerContext,
  actor: Actor,
  pattern: string,
): Promise<TestRun['recentMatches']> {
  const isRecent = gt(messages.createdAt, addMilliseconds(clock.getCurrentTime(), -SCAN_PERIOD_MS));
  const isUserMessage = and(eq(messages.senderKind, 'user'), isNull(messages.deletedAt));
  // As a join, the planner would read and sort the whole period instead of stopping at the limit.
  const isVisible = sql`(${matchVisibleRooms(messages.roomId, actor)}) is true`;
  const candidates = await database
    .select({ id: messages.id, plainText: messages.plainText })
    .from(messages)
    .where(and(isRecent, isUserMessage, isVisible))
    .orderBy(desc(messages.createdAt), desc(messages.sequence))
    .limit(MAX_SCANNED_COUNT + 1);

  const matchPattern = createPatternMatcher(pattern);
  const timeout = AbortSignal.timeout(SCAN_TIMEOUT_MS);
  const matchedIds: string[] = [];
  let scannedCount = 0;
  for (const { id, plainText } of candidates.slice(0, MAX_SCANNED_COUNT)) {
    if (timeout.aborted) break;
    if (matchPattern(plainText)) matchedIds.push(id);
    scannedCount++;
    // Matching is synchronous, so other requests run only between messages.
    await setImmediate();
  }

  return {
    matchCount: matchedIds.length,
    scannedCount,
    isComplete: scannedCount === candidates.length,
    messages: await Promise.all(matchedIds.slice(0, RETURNED_MESSAGE_COUNT).map((id) => requireMessage(database, id))),
  };
}
