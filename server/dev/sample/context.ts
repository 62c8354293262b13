import type { ServerContext } from '../../src/modules/context.js';
import type { FakeClock } from '../fake-clock.js';

/** Sample data is written by the real service functions, with the clock set back to when each thing happened. */
export interface SampleContext extends ServerContext {
  clock: FakeClock;
}
