import { useQuery } from '@tanstack/react-query';
import BotIcon from 'lucide-react-native/icons/bot';

import { getRoomBotsQuery } from '../../api/bots/bot-queries';
import type { ComposerCommand } from '../../components/composer/commands';
import { parsePattern } from './definition/patterns';

/** Returns the commands of the room's active bots. Each is sent as an ordinary message, which triggers its bot. */
export function useBotCommands(roomId: string): ComposerCommand[] {
  const { data: bots = [] } = useQuery(getRoomBotsQuery(roomId));
  return bots.flatMap(({ name, command, trigger, status, isAttached }) => {
    if (!command || trigger.kind !== 'messageMatched' || status !== 'active' || !isAttached) return [];
    const { requiresArgument } = parsePattern(trigger.pattern);
    return { name: command, description: name, icon: BotIcon, tone: 'info', requiresArgument };
  });
}
