import type { TestServer, WorkspaceOptions } from '../test-server';

/** Gives each test of the enclosing file or `describe` block an empty workspace on the real server. */
export function setUpServer(options?: WorkspaceOptions): TestServer {
  // Filled in by beforeEach, which runs before any test reads it.
  const server = {} as TestServer;
  beforeEach(async () => {
    Object.assign(server, await globalThis.getServerProcess().startWorkspace(options));
  });
  return server;
}
