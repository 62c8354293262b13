import type { ComposerCommand } from '../../../components/composer/commands';
import type { Suggestion } from '../../../components/composer/suggestion-list';
import type { DraftTarget } from '../../../store/drafts-store';
import { IconTile } from '../../../ui/icon-tile';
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
