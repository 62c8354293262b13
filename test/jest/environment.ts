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

  async setup() {
    await super.setup();
    this.global.getServerProcess = () => (serverProcess ??= forkServerProcess());
  }

  handleTestEvent({ name, error }: { name: string; error?: { stack?: string } }) {
    if (name === 'test_fn_failure' && error?.stack) error.stack = compactElementTree(error.stack);
  }
}
