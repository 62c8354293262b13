import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // These only end a test that hangs. The first assertion on a page also waits for the app to start.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: Number(process.env.SCREEN_HEIGHT ?? 844) },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking', '--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testIgnore: ['**/e2e/screenshots/**', '**/e2e/bench/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 }, timeout: 180_000 },
    { name: 'bench', testDir: 'e2e/bench', timeout: 600_000 },
  ],
});
