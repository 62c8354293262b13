import { parseCommand, type ComposerCommand } from '../../../components/composer/commands';
import type { Suggestion } from '../../../components/composer/suggestion-list';
import type { DraftTarget } from '../../../store/drafts-store';
import { showConfirmDialog } from '../../../ui/confirm-dialog';
import { IconTile } from '../../../ui/icon-tile';
import { showToast } from '../../../ui/toast';
import { useAgentCommands } from '../../agents/use-agent-commands';
import { useBotCommands } from '../../bots/use-bot-commands';
import { useTaskCommand } from '../../tasks/use-task-command';

const ICON_SIZE = 28;

/** Returns the commands of a room or thread. Of two with the same name, the earlier one is kept. */
export function useCommands(target: DraftTarget): ComposerCommand[] {
  const commands = [useTaskCommand(target.roomId), ...useAgentCommands(target), ...useBotCommands(target.roomId)];
  return commands.filter((command, index) => commands.findIndex(({ name }) => name === command.name) === index);
}

/** Returns the commands that complete `text`, while it is a slash and the start of a name. */
export function getCommandSuggestions(commands: ComposerCommand[], text: string): Suggestion[] {
  if (!text.startsWith('/')) return [];
  return commands
    .filter(({ name }) => `/${name}`.startsWith(text.toLowerCase()))
    .map(({ name, description, icon, tone }) => ({
      completion: `/${name}`,
      title: `/${name}`,
      description,
      leading: <IconTile icon={icon} tone={tone} size={ICON_SIZE} />,
    }));
}

/** Runs the command that `text` starts with. Resolves with `message` if the text is to be sent instead. */
export async function runCommandText(
  commands: ComposerCommand[],
  text: string,
): Promise<'completed' | 'cancelled' | 'message'> {
  const invocation = parseCommand(text);
  if (!invocation) return 'message';

  const command = commands.find(({ name }) => name === invocation.name);
  if (!command) {
    const isConfirmed = await showConfirmDialog({
      title: "That isn't a command here",
      message: `Nothing in this room answers to /${invocation.name}. Type / to see the commands.`,
      confirmLabel: 'Send as text',
      cancelLabel: 'Keep editing',
    });
    return isConfirmed ? 'message' : 'cancelled';
  }

  if (command.requiresArgument && invocation.argumentText === '') {
    showToast(`Add the details after /${command.name}`);
    return 'cancelled';
  }
  if (!command.runCommand) return 'message';
  const outcome = await command.runCommand(invocation.argumentText);
  return outcome === 'cancelled' ? outcome : 'completed';
}
