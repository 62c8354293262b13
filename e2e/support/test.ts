import { test as baseTest, expect, type BrowserContext, type Page, type Route } from '@playwright/test';

import { createSession, type TestUser } from '../../test/fixtures/users';
import { forkServerProcess, type ServerProcess, type TestServer, type WorkspaceOptions } from '../../test/test-server';
import type { User } from '../../src/types/users';
import { createStorageEntries, type DeviceState } from './device-storage';
import { collectPageErrors } from './page-errors';
import { startPreviewServer } from './preview-server';

// Those of a 390×844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface AppOptions extends DeviceState {
  route?: string;
  /** Handles each of the app's requests to the server, from the first one on. */
  interceptRequest?: (interception: Route) => Promise<void>;
}

interface TestFixtures {
  /** Set with `test.use`. */
  workspaceOptions: WorkspaceOptions;
  /** An empty workspace on the real server. */
  server: TestServer;
  /** Fills `server` with the sample workspace, and returns its users by username. */
  sampleUsers: Record<string, TestUser>;
  /** Fails the test unless it is empty at the end. */
  pageErrors: string[];
  /** Opens the app on a device of its own. Call it once per user. */
  openApp(options?: AppOptions): Promise<Page>;
}

interface WorkerFixtures {
  serverProcess: ServerProcess;
  previewUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverProcess: [
    async ({}, provide) => {
      const serverProcess = forkServerProcess();
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  workspaceOptions: [{}, { option: true }],

  server: async ({ serverProcess, workspaceOptions }, provide) => {
    await provide(await serverProcess.startWorkspace(workspaceOptions));
  },

  sampleUsers: async ({ server }, provide) => {
    const sampleUsers: Record<string, TestUser> = {};
    for (const user of await server.runCommand<User[]>('seedSampleData')) {
      sampleUsers[user.username] = await createSession(server, user);
    }
    await provide(sampleUsers);
  },

  pageErrors: async ({}, provide) => {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },

  openApp: async ({ browser, previewUrl, server, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ route = '/', interceptRequest, ...deviceState } = {}) => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: {
          cookies: [],
          origins: [{ origin: previewUrl, localStorage: createStorageEntries(deviceState) }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      await collectPageErrors(page, [previewUrl, server.url], pageErrors);
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      if (interceptRequest) await page.route(`${server.url}/**`, interceptRequest);
      await page.goto(route);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
