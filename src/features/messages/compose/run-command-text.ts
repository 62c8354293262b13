import { parseCommand, type ComposerCommand } from '../../../components/composer/commands';
import { showConfirmDialog } from '../../../ui/confirm-dialog';
import { showToast } from '../../../ui/toast';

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
