import path from 'node:path/posix';
import { json } from 'node:stream/consumers';

import yauzl from 'yauzl';
import { z } from 'zod';

const REQUIRED_FILE_NAMES = ['users.json', 'channels.json'];
// One file is parsed at a time, so this bounds the import's memory.
const MAX_FILE_BYTES = 200 * 1024 * 1024;

/** The archive is not a readable Slack export. The message is complete, and is printed without a stack trace. */
export class SlackExportError extends Error {}

/** Paths are relative to the directory of `users.json`. */
export interface SlackArchive {
  /** Parses a file that holds a JSON array. A missing file is an empty array. */
  readList<Item>(filePath: string, itemSchema: z.ZodType<Item>): Promise<Item[]>;
  /** Returns the paths of a conversation's day files, oldest first. */
  listDayFiles(directoryName: string): string[];
  listDirectoryNames(): string[];
  close(): void;
}

/** Entries by file name, by directory. */
type EntryIndex = Map<string, Map<string, yauzl.Entry>>;

async function indexJsonEntries(zipFile: yauzl.ZipFile): Promise<EntryIndex> {
  const index: EntryIndex = new Map();
  for await (const entry of zipFile.eachEntry()) {
    // Many ZIP tools write UTF-8 names without the flag that says so; macOS decomposes them, and Windows uses "\".
    const filePath = path.normalize(entry.fileNameRaw.toString().normalize('NFC').replaceAll('\\', '/'));
    const [directory, fileName] = [path.dirname(filePath), path.basename(filePath)];
    // macOS adds a "._" metadata file for each file.
    if (!fileName.endsWith('.json') || fileName.startsWith('.')) continue;
    index.set(directory, (index.get(directory) ?? new Map()).set(fileName, entry));
  }
  return index;
}

function findRootDirectory(index: EntryIndex): string {
  const directories = [...index].filter(([, entries]) => REQUIRED_FILE_NAMES.some((name) => entries.has(name)));
  if (directories.length > 1) {
    throw new Error(`it holds several exports (${directories.map(([name]) => name).join(', ')}), expected one`);
  }
  const [directory, entries] = directories[0] ?? [];
  const missingNames = REQUIRED_FILE_NAMES.filter((name) => !entries?.has(name));
  if (directory === undefined || missingNames.length > 0) throw new Error(`it has no ${missingNames.join(' and no ')}`);
  return directory;
}

async function readJsonEntry(zipFile: yauzl.ZipFile, entry: yauzl.Entry): Promise<unknown> {
  if (entry.isEncrypted()) throw new Error('it is password-protected; zip the export again without a password');
  if (entry.uncompressedSize > MAX_FILE_BYTES) {
    throw new Error(`it has ${entry.uncompressedSize} bytes, expected at most ${MAX_FILE_BYTES}`);
  }
  return json(await zipFile.openReadStreamPromise(entry));
}

async function createArchive(zipFile: yauzl.ZipFile): Promise<SlackArchive> {
  const index = await indexJsonEntries(zipFile);
  const rootDirectory = findRootDirectory(index);
  const findEntries = (directory: string) => index.get(path.join(rootDirectory, directory));

  return {
    async readList(filePath, itemSchema) {
      const entry = findEntries(path.dirname(filePath))?.get(path.basename(filePath));
      if (!entry) return [];
      const content = await readJsonEntry(zipFile, entry).catch((error: Error) => {
        throw new SlackExportError(`Cannot read ${filePath} as UTF-8 JSON: ${error.message}`, { cause: error });
      });
      const result = z.array(itemSchema).safeParse(content);
      if (result.success) return result.data;
      const firstIssue = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
      throw new SlackExportError(`${filePath} is not in Slack's export format:\n${firstIssue}`);
    },
    listDayFiles(directoryName) {
      const fileNames = [...(findEntries(directoryName)?.keys() ?? [])];
      const dayFileNames = fileNames.filter((fileName) => /^\d{4}-\d\d-\d\d/.test(fileName));
      return dayFileNames.sort().map((fileName) => path.join(directoryName, fileName));
    },
    listDirectoryNames: () => [...index.keys()].map((directory) => path.relative(rootDirectory, directory)),
    close: () => zipFile.close(),
  };
}

/** Reads the ZIP file's table of contents. Nothing is extracted to disk. */
export async function openSlackArchive(archivePath: string): Promise<SlackArchive> {
  const zipFile = await yauzl.openPromise(archivePath, { autoClose: false, decodeStrings: false }).catch((error) => {
    const expectation = `Expected a ZIP file that holds ${REQUIRED_FILE_NAMES.join(' and ')}.`;
    throw new SlackExportError(`Cannot open ${archivePath}: ${error.message}\n${expectation}`, { cause: error });
  });
  return createArchive(zipFile).catch((error: Error) => {
    zipFile.close();
    throw new SlackExportError(`${archivePath} is not a Slack export: ${error.message}`, { cause: error });
  });
}
