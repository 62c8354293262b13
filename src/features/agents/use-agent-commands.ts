import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { ComposerCommand } from '../../components/composer/commands';
import type { DraftTarget } from '../../store/drafts-store';
import type { AgentCapability } from '../../types/agents';
import { showToast } from '../../ui/toast';
import { useAskAgent } from './use-ask-agent';

export const MAX_PROMPT_LENGTH = 4000;

export function useAgentCommands(target: DraftTarget): ComposerCommand[] {
  const askAgent = useAskAgent(target);

  async function runCommand(prompt: string, capability?: AgentCapability): Promise<'cancelled' | undefined> {
    if ([...prompt].length > MAX_PROMPT_LENGTH) {
      showToast(`Shorten this to ${MAX_PROMPT_LENGTH.toLocaleString('en')} characters`);
      return 'cancelled';
    }
    return (await askAgent(prompt, capability)) ? undefined : 'cancelled';
  }

  return [
    { name: 'ask', description: 'Ask an agent', icon: Sparkles, tone: 'agent', requiresArgument: true, runCommand },
    {
      name: 'summarise',
      description: target.threadParentId ? 'Sum up this thread' : 'Sum up this room',
      icon: ScrollText,
      tone: 'agent',
      runCommand: (prompt) => runCommand(prompt && `Summarise ${prompt}`, 'summarise'),
    },
  ];
}
