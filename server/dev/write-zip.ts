import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import yazl from 'yazl';

/** Writes a ZIP file. A content that is not a string is written as JSON. */
export async function writeZip(archivePath: string, contentsByPath: Record<string, unknown>): Promise<void> {
  const zipFile = new yazl.ZipFile();
  for (const [filePath, content] of Object.entries(contentsByPath)) {
    zipFile.addBuffer(Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)), filePath);
  }
  zipFile.end();
  await pipeline(zipFile.outputStream, createWriteStream(archivePath));
}
