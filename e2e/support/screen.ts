import { expect, type Page } from '@playwright/test';

/** Changes the system theme and waits until the app has rendered it. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The media query's listeners run in the next frame, and React renders after it.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Waits until `text` is in the viewport. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  // What fits the default screen can be below the edge of a smaller one.
  if (process.env.SCREEN_HEIGHT || process.env.FONT_SCALE) await element.scrollIntoViewIfNeeded();
  await expect(element).toBeInViewport();
}
