import type { ServerContext } from '../context.js';
import type { SlackArchive } from './archive.js';
import type { ImportReport } from './report.js';
import type { UserDirectory } from './user-directory.js';

/** What the steps of one import share. */
export interface ImportContext {
  context: ServerContext;
  archive: SlackArchive;
  userDirectory: UserDirectory;
  /** Of public channels only: a message must not reveal a private one's name. */
  channelNamesBySlackId: Map<string, string>;
  report: ImportReport;
}
