import * as automatedMessageCommands from './automated-message-commands.js';
import * as messageCommands from './message-commands.js';
import * as modelCommands from './model-commands.js';
import * as retentionCommands from './retention-commands.js';
import * as taskCommands from './task-commands.js';
import * as userCommands from './user-commands.js';
import * as workspaceCommands from './workspace-commands.js';
import type { TestWorkspace } from './workspace.js';

/** Does for a test what the API cannot, or not quickly. `input` and the result travel as JSON. */
type Command = (workspace: TestWorkspace, input: never) => unknown;

export const commands: Record<string, Command> = {
  ...automatedMessageCommands,
  ...messageCommands,
  ...modelCommands,
  ...retentionCommands,
  ...taskCommands,
  ...userCommands,
  ...workspaceCommands,
};
