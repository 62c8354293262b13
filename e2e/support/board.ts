import type { Locator, Page } from '@playwright/test';

/** With `stage`, matches the card only while it is in that column. */
export function getCard(page: Page, title: string, stage?: string): Locator {
  const columns = page.getByRole('group', { name: stage, exact: true });
  return columns.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function getStageChip(page: Page, stage: string): Locator {
  return page.getByRole('button', { name: `Show ${stage},` });
}

/** Returns `titles` in the order of their cards on screen, from the top. */
export async function sortTitlesByPosition(page: Page, titles: string[]): Promise<string[]> {
  const cards = await Promise.all(
    titles.map(async (title) => ({ title, top: (await getCard(page, title).boundingBox())?.y ?? NaN })),
  );
  return cards.sort((first, second) => first.top - second.top).map(({ title }) => title);
}

export async function chooseFilter(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label} filter` }).tap();
  await page.getByRole('dialog').getByRole('button', { name: option, exact: true }).tap();
  await page.getByRole('button', { name: `Clear ${label} filter` }).waitFor();
}

/** A narrow screen has a button in place of the Board and Table tabs. */
export function showTable(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Table' }).or(page.getByLabel('Show as table')).tap();
}
