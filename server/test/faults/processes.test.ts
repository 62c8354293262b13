import { describe, expect, it } from 'vitest';

import { simulateHeldJobs } from '../../bench/faults/held-jobs.js';
import { simulateSends } from '../../bench/faults/send-simulation.js';
import { MINUTE_MS } from '../../src/lib/clock.js';
import { createTestDeployment } from '../support/deployment.js';
import { ALLOW_LOOPBACK_TARGETS } from '../support/integrations.js';
import { expireJobLocks } from '../support/jobs.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

describe('two server processes', { timeout: 3 * MINUTE_MS }, () => {
  it('lose, duplicate and reorder no message during a kill, a database restart and a LISTEN drop', async () => {
    const deployment = await createTestDeployment(server);

    const counts = await simulateSends(deployment, { seed: 1, sendCount: 600, faultCount: 3 });

    expect(counts).toMatchObject({ acknowledgedSendCount: 600, receivedMessageCount: 2400 });
  });

  it('repeat the bot run, webhook delivery and mail that the killed one was running', async () => {
    const deployment = await createTestDeployment(server);

    // Expiring the locks replaces the minute that the long version waits.
    const simulation = simulateHeldJobs(deployment, () => expireJobLocks(server));

    await expect(simulation).resolves.toHaveProperty('botRunSeconds');
  });
});
