import { DAY_MS } from '../../src/lib/clock.js';
import { runCronJob } from './jobs.js';
import { createMessageFixture, fetchMessagePage } from './messages.js';
import type { TestServer } from './server.js';

export function advanceDays({ clock }: TestServer, dayCount: number) {
  clock.advanceTime(dayCount * DAY_MS);
}

export function runNightlyRetention(server: TestServer) {
  return runCronJob(server, 'run_retention');
}

/** Creates a private group that keeps messages for one day, with a message that has just been sent. */
export async function createRetentionFixture(server: TestServer) {
  const fixture = await createMessageFixture(server, 'Project kingfisher');
  const { owner, room } = fixture;
  await owner.patch(`/rooms/${room.id}`, { retentionDays: 1 });

  /** Leaves out notices. */
  async function fetchMessages() {
    return (await fetchMessagePage(owner, room)).items.filter((message) => message.senderKind !== 'system');
  }
  return { ...fixture, fetchMessages };
}
