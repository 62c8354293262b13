import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { setColorScheme, waitForText } from './screen';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// A screen with a spinner never has two equal frames.
const MAX_FRAME_COUNT = 6;

async function captureStableFrame(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/** Saves screenshots/<name>-dark.png and -light.png once animations end. Wait for the screen's content first. */
export async function captureScreen(page: Page, name: string, waitForReload?: () => Promise<void>): Promise<void> {
  await mkdir(path.dirname(path.join(OUTPUT_DIRECTORY, name)), { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await waitForReload?.();
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`), await captureStableFrame(page));
  }
}

/** Captures the screen once `text` is in the viewport. */
export async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await waitForText(page, text);
  await captureScreen(page, name);
}

/**
 * Opens `route` and saves `<name>-loading` while the requests that match `requestUrl` are pending, then `<name>-failed`
 * once they have failed. The app must not have cached their responses. Afterwards, Retry succeeds.
 */
export async function captureLoadStates(
  page: Page,
  route: string,
  requestUrl: string | RegExp,
  name: string,
): Promise<void> {
  let failRequests = (): void => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(requestUrl, (interception, request) =>
    request.isNavigationRequest() ? interception.fallback() : failure.then(() => interception.abort()),
  );

  await page.goto(route);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await captureWithText(page, 'Retry', `${name}-failed`);
  await page.unroute(requestUrl);
}
