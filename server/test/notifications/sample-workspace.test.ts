import { expect, it } from 'vitest';

import { seedSampleWorkspace } from '../../dev/sample/workspace.js';
import { HOUR_MS } from '../../src/lib/clock.js';
import { sendUnreadMail } from '../../src/modules/notifications/unread-mail.js';
import { listUsers } from '../../src/modules/users/read-users.js';
import { startFakeModel } from '../support/agents.js';
import { ALLOW_LOOPBACK_TARGETS } from '../support/integrations.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

it("mails nothing about the sample workspace's unread messages", async () => {
  await seedSampleWorkspace(server.context, (await startFakeModel()).url);
  server.clock.advanceTime(HOUR_MS);

  // Not through the job queue, which would also deliver the sample's webhooks.
  for (const user of (await listUsers(server.database)).items) await sendUnreadMail(server.context, user.id);

  expect(server.mailer.sentMails).toEqual([]);
});
