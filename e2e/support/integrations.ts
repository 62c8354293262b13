import { expect, type Page } from '@playwright/test';

/** Selects `kind`, such as "Incoming webhook", under the Integrations screen's "+". */
export async function startIntegration(page: Page, kind: string): Promise<void> {
  await page.getByRole('button', { name: 'New integration' }).tap();
  await page.getByRole('button', { name: new RegExp(`^${kind}`) }).tap();
}

export async function chooseRoom(page: Page, roomName: string): Promise<void> {
  const option = page.getByRole('radio', { name: roomName, exact: true });
  await option.tap();
  await expect(option).toBeHidden();
}
