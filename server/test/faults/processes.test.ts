import { describe, expect, it } from 'vitest';

import { simulateSends } from '../../bench/faults/send-simulation.js';
import { MINUTE_MS } from '../../src/lib/clock.js';
import { createTestDeployment } from '../support/deployment.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

describe('two server processes', { timeout: 3 * MINUTE_MS }, () => {
  it('lose, duplicate and reorder no message during a kill, a database restart and a LISTEN drop', async () => {
    const deployment = await createTestDeployment(server);

    const counts = await simulateSends(deployment, { seed: 1, sendCount: 600, faultCount: 3 });

    expect(counts).toMatchObject({ acknowledgedSendCount: 600, receivedMessageCount: 2400 });
  });
});
