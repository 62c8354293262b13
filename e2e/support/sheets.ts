import { expect, type Locator, type Page } from '@playwright/test';

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

/** Taps a button of the sheet titled `title`, and waits until the sheet has closed. */
export async function closeSheet(page: Page, title: string, buttonName = 'Done'): Promise<void> {
  await getSheet(page, title).getByRole('button', { name: buttonName }).tap();
  await expect(getSheet(page, title)).toBeHidden();
}
