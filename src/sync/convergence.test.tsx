import { setTimeout as delay } from 'node:timers/promises';

import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { restoreConnection } from '../../test/convergence/device';
import { CONVERGENCE_DOMAINS } from '../../test/convergence/domains';
import type { Simulation } from '../../test/convergence/simulation';
import { sendMessages } from '../../test/fixtures/messages';
import { createRoom, listRooms } from '../../test/fixtures/rooms';
import { createUser } from '../../test/fixtures/users';
import { startHeadlessApp, waitUntilIdle } from '../../test/jest/headless-app';
import { interceptRequests } from '../../test/jest/request-faults';
import type { TestServer } from '../../test/test-server';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 5) }, (_, index) => FIRST_SEED + index);
const ROUND_COUNT = 4;
const ACTIONS_PER_ROUND = 12;
// Unequal latencies reorder responses against each other and against events.
const RESPONSE_LATENCIES_MS = [0, 0, 20, 80];
const ACTIONS = CONVERGENCE_DOMAINS.flatMap((domain) => Object.values(domain.actions));

// The seeds share one workspace, because starting a server costs about as much as running a seed.
let server: TestServer;
beforeAll(async () => {
  server = await globalThis.getServerProcess().startWorkspace();
});

function createPicker(seed: number): Simulation['pickOne'] {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 500 });
  let index = 0;
  // Both indexes are reduced modulo the length of their array.
  return (options) => options[numbers[index++ % numbers.length]! % options.length]!;
}

async function startSimulation(seed: number): Promise<Simulation> {
  const user = await createUser(server, `Ada${seed} Byron`);
  const teammate = await createUser(server, `Ben${seed} Okri`);
  const rooms = [];
  for (const [index, type] of (['channel', 'channel', 'group'] as const).entries()) {
    const room = await createRoom(teammate, { type, name: `room-${seed}-${index}`, members: [user] });
    await sendMessages(user, room, ['first', 'second']);
    await sendMessages(teammate, room, ['third', `@${user.username} fourth`]);
    rooms.push(room);
  }
  const app = await startHeadlessApp(user);
  const pickLatency = createPicker(-seed);
  interceptRequests(/./, (sendRequest) => sendRequest().finally(() => delay(pickLatency(RESPONSE_LATENCIES_MS))));
  return { app, user, teammate, rooms, subscriptions: [], assertions: [], pickOne: createPicker(seed) };
}

async function assertConverged(simulation: Simulation): Promise<void> {
  const joinedRooms = await listRooms(simulation.user);
  await Promise.all(CONVERGENCE_DOMAINS.map((domain) => domain.assertConverged?.(simulation, joinedRooms)));
}

it.each(SEEDS)('holds the same data as the server after random actions and faults (seed %i)', async (seed) => {
  const simulation = await startSimulation(seed);

  for (let round = 0; round < ROUND_COUNT; round++) {
    for (let step = 0; step < ACTIONS_PER_ROUND; step++) await simulation.pickOne(ACTIONS)(simulation);

    await restoreConnection(simulation);
    await waitUntilIdle(simulation.app);
    await waitFor(() => assertConverged(simulation));
  }

  await Promise.all(simulation.assertions.map((assertion) => assertion()));
  // A later seed's retention runs would otherwise visit these rooms.
  for (const room of simulation.rooms)
    await simulation.teammate.api.patch(`/rooms/${room.id}`, { retentionDays: null });
});
