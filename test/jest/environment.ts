import { TestEnvironment } from 'jest-environment-node';

import { forkServerProcess, type ServerProcess } from '../test-server';
import { compactElementTree } from './compact-element-tree';

declare global {
  var getServerProcess: () => ServerProcess;
}

// Jest loads this module once per worker, outside the test files' sandboxes, so they share one server process.
let serverProcess: ServerProcess | undefined;

/** React Native's test environment, with access to the worker's server process, which starts on first use. */
export default class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  private readonly timers: NodeJS.Timeout[] = [];

  async setup() {
    await super.setup();
    this.global.getServerProcess = () => (serverProcess ??= forkServerProcess());
    this.global.setTimeout = this.recordTimers(setTimeout);
    this.global.setInterval = this.recordTimers(setInterval);
  }

  // A toast's or an animation's timer would otherwise fire during the next file, or keep the worker from exiting.
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }

  handleTestEvent({ name, error }: { name: string; error?: { stack?: string } }) {
    if (name === 'test_fn_failure' && error?.stack) error.stack = compactElementTree(error.stack);
  }

  private recordTimers<Scheduler extends typeof setInterval>(scheduler: Scheduler): Scheduler {
    return new Proxy(scheduler, {
      apply: (target, thisValue, parameters) => {
        const timer = Reflect.apply(target, thisValue, parameters);
        this.timers.push(timer);
        return timer;
      },
    });
  }
}
