import { describe, expect, it } from 'vitest';

import { auditEvents } from '../../src/db/schema/audit.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function listAuditEvents() {
  return server.database.select().from(auditEvents).orderBy(auditEvents.id);
}

describe('the audit log', () => {
  it("records a channel's role changes, retention changes and deletion under its name", async () => {
    const { room, owner, member } = await createRoomFixture(server, { type: 'channel', name: 'design' });

    await owner.put(`/rooms/${room.id}/members/${member.id}`, { role: 'owner' });
    await owner.patch(`/rooms/${room.id}`, { retentionDays: 30 });
    await owner.delete(`/rooms/${room.id}`);

    expect(await listAuditEvents()).toMatchObject([
      { action: 'room.memberRoleChanged', targetName: 'design', details: { role: 'owner' } },
      { action: 'room.retentionChanged', targetName: 'design', details: { retentionDays: 30 } },
      { action: 'room.deleted', targetName: 'design' },
    ]);
  });

  it('does not identify a private room', async () => {
    const { room, owner } = await createRoomFixture(server, { type: 'group' });

    await owner.delete(`/rooms/${room.id}`);

    expect(await listAuditEvents()).toMatchObject([{ actorId: owner.id, targetId: null, targetName: null }]);
  });
});
