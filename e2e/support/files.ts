import type { FrameLocator, Page } from '@playwright/test';

import { readSampleAsset } from '../../test/fixtures/files';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPickedAsset(assetName: string, mimeType: string, name = assetName): PickedFile {
  return { name, mimeType, buffer: readSampleAsset(assetName) };
}

/** Presses `buttonName`, then `sourceName` in its sheet, and answers the picker with `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: PickedFile[],
  sourceName = 'Choose files',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('button', { name: sourceName }).click();
  await (await fileChooser).setFiles(files);
}

export function getDocumentViewer(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}
