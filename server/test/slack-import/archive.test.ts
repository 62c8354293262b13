import { describe, expect, it } from 'vitest';

import { runCli } from '../support/processes.js';
import { useTestServer } from '../support/server.js';
import {
  createArchive,
  createExportFiles,
  createImportFixture,
  createSlackMessage,
  SLACK_CHANNEL,
} from '../support/slack-export.js';

const server = useTestServer();

describe('a Slack archive', () => {
  it('may have a top-level directory and macOS metadata', async () => {
    const { importFiles } = await createImportFixture(server);
    const entries = Object.entries(createExportFiles()).map(([filePath, content]) => [
      `My export/${filePath}`,
      content,
    ]);

    const { counts } = await importFiles({
      '__MACOSX/My export/._users.json': 'binary',
      ...Object.fromEntries(entries),
    });

    expect(counts.messages).toBe(1);
  });

  it('may have decomposed directory names', async () => {
    const { importFiles } = await createImportFixture(server);

    const { counts } = await importFiles({
      'users.json': [],
      'channels.json': [{ ...SLACK_CHANNEL, name: 'café' }],
      ['café/2023-11-14.json'.normalize('NFD')]: [createSlackMessage(0, 'Hello')],
    });

    expect(counts.messages).toBe(1);
  });

  it('is reported if no list names one of its directories', async () => {
    const { importFiles } = await createImportFixture(server);

    const { warnings } = await importFiles({ ...createExportFiles(), 'hiring/2023-11-14.json': [] });

    expect(warnings).toEqual([expect.stringContaining('The directory hiring was skipped')]);
  });

  it.each([
    [{ 'notes.txt': 'Hello' }, 'it has no users.json and no channels.json'],
    [{ 'users.json': [] }, 'it has no channels.json'],
    [{ 'a/users.json': [], 'b/users.json': [] }, 'it holds several exports (a, b)'],
    [{ 'users.json': '[{', 'channels.json': [] }, 'Cannot read users.json as UTF-8 JSON'],
    [{ 'users.json': [], 'channels.json': [{ name: 'general' }] }, "channels.json is not in Slack's export format"],
  ])('is refused if it holds %j', async (files, expectedMessage) => {
    const { importFiles } = await createImportFixture(server);

    await expect(importFiles(files)).rejects.toThrow(expectedMessage);
  });
});

describe('import-slack', () => {
  it('prints its progress and its counts', async () => {
    const { output } = await runCli(['import-slack', await createArchive(createExportFiles())]);

    expect(output).toContain('Conversation 1 of 1; messages imported: 1\n');
    expect(output).toContain('  Rooms created: 1\n  Messages: 1\n');
  });

  it('says what it expected when the file is not a ZIP file', async () => {
    const result = await runCli(['import-slack', 'package.json']);

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^error: Cannot open package.json: .*\nExpected a ZIP file that holds users.json/),
    });
  });
});
