import type { Locator, Page } from '@playwright/test';

// Longer than the delay of every long press and drag in the app.
const HOLD_DURATION_MS = 700;
const STABLE_DURATION_MS = 200;
const DRAG_STEP_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

/** A finger on the screen. */
interface Touch {
  moveTo(target: Locator | Point): Promise<void>;
  release(): Promise<void>;
}

async function getCenter(target: Locator | Point): Promise<Point> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Waits in short steps on the page's own timers, so that time in which the page is blocked does not count. */
async function waitInPage(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(async (totalMs) => {
    const stepMs = 50;
    for (let elapsedMs = 0; elapsedMs < totalMs; elapsedMs += stepMs) {
      await new Promise((resolve) => setTimeout(resolve, stepMs));
    }
  }, durationMs);
}

/** A list scrolls into position after its first render, and a scroll cancels a press. */
async function waitForStableCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const previousCenter = await getCenter(locator);
  await waitInPage(locator.page(), STABLE_DURATION_MS);
  const center = await getCenter(locator);
  return center.x === previousCenter.x && center.y === previousCenter.y ? center : waitForStableCenter(locator);
}

/** Touches the center of `locator` and holds still for `holdDurationMs`. */
export async function startTouch(locator: Locator, holdDurationMs = HOLD_DURATION_MS): Promise<Touch> {
  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  let position = await waitForStableCenter(locator);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  await waitInPage(page, holdDurationMs);

  return {
    async moveTo(target) {
      const start = position;
      const end = await getCenter(target);
      for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const progress = step / DRAG_STEP_COUNT;
        position = { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
        await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [position] });
      }
    },
    async release() {
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function longPress(locator: Locator): Promise<void> {
  const touch = await startTouch(locator);
  await touch.release();
}

/** Holds `source`, then drags it to `target`. A `holdDurationMs` of 0 makes it a swipe. */
export async function dragTo(source: Locator, target: Locator | Point, holdDurationMs?: number): Promise<void> {
  const touch = await startTouch(source, holdDurationMs);
  await touch.moveTo(target);
  await touch.release();
}

/** `false` is airplane mode. */
export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.context().setOffline(!isOnline);
}

/** Restarts the app on the same storage. A phone has the app's bundle installed, so it loads in airplane mode too. */
export async function restartApp(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  // Chromium treats a fulfilled page as a public site, which needs this permission to call the test server.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.route(`${origin}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  const offline = await page.evaluate(() => !navigator.onLine);
  const devTools = await page.context().newCDPSession(page);
  await page.reload({ waitUntil: 'commit' });
  // After a navigation Chromium still blocks requests, but resets navigator.onLine.
  await devTools.send('Network.overrideNetworkState', {
    offline,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}
