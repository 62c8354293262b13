import type { LocalFile } from '../../src/types/files';
import { pressButton } from './interactions';
import type { RenderedApp } from './render-app';

/** Presses `buttonName`, then `sourceName` in its sheet, and answers the picker with `files`. */
export async function pickFiles(
  app: RenderedApp,
  buttonName: string,
  files: LocalFile[],
  sourceName = 'Choose files',
): Promise<void> {
  jest.mocked(app.services.filePicker.pickFiles).mockResolvedValueOnce(files);
  await pressButton(buttonName);
  await pressButton(sourceName);
}

export const UPLOAD_REQUEST_PATTERN = /^POST .*\/files$/;
