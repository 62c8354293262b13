import { setTimeout as delay } from 'node:timers/promises';

import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { restoreConnection } from '../../test/convergence/device';
import { CONVERGENCE_DOMAINS } from '../../test/convergence/domains';
import type { Simulation } from '../../test/convergence/simulation';
import { sendMessages } from '../../test/fixtures/messages';
import { createRoom } from '../../test/fixtures/rooms';
import { createUser } from '../../test/fixtures/users';
import { startHeadlessApp, waitUntilIdle } from '../../test/jest/headless-app';
import { interceptRequests } from '../../test/jest/request-faults';
import { setUpServer } from '../../test/jest/set-up-server';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 5) }, (_, index) => index + 1);
const ROUND_COUNT = 8;
const ACTIONS_PER_ROUND = 10;
// Unequal latencies reorder responses against each other and against events.
const RESPONSE_LATENCIES_MS = [0, 0, 20, 80];
const ACTIONS = CONVERGENCE_DOMAINS.flatMap((domain) => Object.values(domain.actions));

const server = setUpServer();

function createPicker(seed: number): Simulation['pickOne'] {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2_000 });
  let index = 0;
  // Both indexes are reduced modulo the length of their array.
  return (options) => options[numbers[index++ % numbers.length]! % options.length]!;
}

async function startSimulation(seed: number): Promise<Simulation> {
  const user = await createUser(server, 'Ada Byron');
  const teammate = await createUser(server, 'Ben Okri');
  const rooms = [];
  for (const [index, type] of (['channel', 'channel', 'group'] as const).entries()) {
    const room = await createRoom(teammate, { type, name: `room-${index}`, members: [user] });
    await sendMessages(user, room, ['first', 'second']);
    await sendMessages(teammate, room, ['third', '@ada fourth']);
    rooms.push(room);
  }
  const app = await startHeadlessApp(user);
  const pickLatency = createPicker(-seed);
  interceptRequests(/./, (sendRequest) => sendRequest().finally(() => delay(pickLatency(RESPONSE_LATENCIES_MS))));
  return { app, user, teammate, rooms, subscriptions: [], assertions: [], pickOne: createPicker(seed) };
}

it.each(SEEDS)('holds the same data as the server after random actions and faults (seed %i)', async (seed) => {
  const simulation = await startSimulation(seed);

  for (let round = 0; round < ROUND_COUNT; round++) {
    for (let step = 0; step < ACTIONS_PER_ROUND; step++) await simulation.pickOne(ACTIONS)(simulation);

    await restoreConnection(simulation);
    await waitUntilIdle(simulation.app);
    await waitFor(() => Promise.all(CONVERGENCE_DOMAINS.map((domain) => domain.assertConverged?.(simulation))));
  }

  await Promise.all(simulation.assertions.map((assertion) => assertion()));
});
