import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BotIcon from 'lucide-react-native/icons/bot';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { getRoomBotsQuery } from '../../api/bots/bot-queries';
import { setBotAttached } from '../../api/bots/bot-requests';
import { useCurrentUser } from '../../api/users/user-queries';
import type { AutomationSource } from '../../components/automations/automation-source';
import type { RoomBot } from '../../types/bots';
import { Banner } from '../../ui/banner';
import { ListSection } from '../../ui/list-section';
import { STATUS_BADGES } from './definition/bot-statuses';
import { ActionRow, TriggerRow } from './definition/definition-rows';
import { summarizeTrigger } from './definition/trigger-kinds';

/** Returns a room's bots for Room Settings. */
export function useRoomBots(roomId: string): AutomationSource {
  const queryClient = useQueryClient();
  const query = useQuery(getRoomBotsQuery(roomId));
  const isAdmin = useCurrentUser()?.role === 'admin';

  return {
    kind: 'bot',
    label: 'Bot',
    icon: BotIcon,
    tone: 'info',
    query,
    automations: (query.data ?? []).map((bot) => ({
      id: bot.id,
      name: bot.name,
      description: summarizeTrigger(bot.trigger),
      isAttached: bot.isAttached,
      badge: bot.status === 'active' ? undefined : STATUS_BADGES[bot.status],
      details: <BotDetails bot={bot} />,
      actions: [
        isAdmin && { label: 'Open in Bot Builder', icon: Pencil, onPress: () => router.push(`/bots/${bot.id}`) },
      ],
    })),
    setAttached: (botId, isAttached) => setBotAttached(queryClient, botId, roomId, isAttached),
  };
}

function BotDetails({ bot: { status, trigger, actions } }: { bot: RoomBot }): ReactNode {
  return (
    <>
      {status === 'error' && (
        <Banner tone="danger" message="It failed 5 times in a row. An admin can fix and resume it." />
      )}
      {status === 'paused' && <Banner tone="neutral" message="An admin has paused this bot." />}
      <ListSection>
        <TriggerRow trigger={trigger} />
        {actions.map((action, index) => (
          <ActionRow key={index} action={action} index={index} />
        ))}
      </ListSection>
    </>
  );
}
