import { sql } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.js';
import { rooms, type RoomType } from '../../db/schema/rooms.js';
import { users } from '../../db/schema/users.js';
import type { Alert } from './schemas.js';

const MAX_BODY_LENGTH = 200;

interface MessageSummary {
  roomType: RoomType;
  roomName: string | null;
  senderName: string | null;
  plainText: string | null;
}

/** What to select for `describeMessage`, in a query that joins `messages` and `rooms`. */
export const messageSummaryColumns = {
  roomType: rooms.type,
  roomName: rooms.name,
  senderName: sql<string | null>`coalesce(
    ${messages.senderName},
    (select ${users.displayName} from ${users} where ${users.id} = ${messages.senderId})
  )`,
  plainText: sql<string | null>`left(${messages.plainText}, ${MAX_BODY_LENGTH})
    || case when length(${messages.plainText}) > ${MAX_BODY_LENGTH} then '…' else '' end`,
};

function formatTitle(kind: Alert['kind'], { roomType, roomName, senderName }: MessageSummary): string {
  const sender = senderName ?? 'Someone';
  if (kind === 'threadReply') return `${sender} replied`;
  if (roomType === 'direct') return sender;
  return `${sender} in ${roomType === 'channel' ? '# ' : ''}${roomName}`;
}

/** Words a message for Activity, a phone's notification and mail alike. */
export function describeMessage(kind: Alert['kind'], summary: MessageSummary): Pick<Alert, 'title' | 'body'> {
  return { title: formatTitle(kind, summary), body: summary.plainText || 'Sent a file' };
}
