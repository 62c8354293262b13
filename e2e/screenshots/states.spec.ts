// The states that every signed-in screen shares, each as a link opens it on a device that has cached nothing.
import type { Page } from '@playwright/test';

import { createUser } from '../../test/fixtures/users';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/test';
import { createRouteFixture, fillRoutePattern, listRoutePatterns } from '../support/workspace-routes';

const ADMIN_ROUTE_PATTERN = /^\/(admin|bots|integrations)/;

function waitForFirstRender(page: Page) {
  return expect(page.getByRole('button').last()).toBeVisible();
}

function waitUntilLoaded(page: Page) {
  return expect(page.getByRole('progressbar')).toHaveCount(0);
}

for (const routePattern of listRoutePatterns()) {
  const name = `states/${routePattern.match(/\w+/g)?.join('-') ?? 'room-list'}`;
  const hasEntity = routePattern.includes('[');

  test.describe(routePattern, () => {
    test('loading and failed', async ({ server, openApp }) => {
      const { ada, route } = await createRouteFixture(server, routePattern);
      let failRequests = () => {};
      const failure = new Promise<void>((resolve) => (failRequests = resolve));

      const page = await openApp({
        user: ada,
        route,
        interceptRequest: (interception) => failure.then(() => interception.abort()),
      });
      await waitForFirstRender(page);
      await captureScreen(page, `${name}-loading`);

      failRequests();
      await waitUntilLoaded(page);
      await captureScreen(page, `${name}-failed`);
    });

    test('offline', async ({ server, openApp }) => {
      const { ada, route } = await createRouteFixture(server, routePattern);
      const page = await openApp({ user: ada, route });
      await waitForFirstRender(page);
      await waitUntilLoaded(page);

      await setOnline(page, false);

      await captureWithText(page, "You're offline", `${name}-offline`);
    });

    if (hasEntity) {
      test('deleted', async ({ server, openApp }) => {
        const { ada } = await createRouteFixture(server, routePattern);

        const page = await openApp({ user: ada, route: fillRoutePattern(routePattern, () => crypto.randomUUID()) });

        await captureWithText(page, 'Go back', `${name}-deleted`);
      });
    }

    // One guard refuses all admin screens, and admin.spec.ts captures it.
    if (hasEntity && !ADMIN_ROUTE_PATTERN.test(routePattern)) {
      test('refused', async ({ server, openApp }) => {
        const { route } = await createRouteFixture(server, routePattern);

        const page = await openApp({ user: await createUser(server, 'Ben Okri'), route });

        await captureWithText(page, 'Go back', `${name}-refused`);
      });
    }
  });
}
