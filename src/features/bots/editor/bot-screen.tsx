import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { getBotsQuery } from '../../../api/bots/bot-queries';
import { QueryState } from '../../../components/query-state';
import { useCurrentUserId } from '../../../store/session-store';
import { ErrorState } from '../../../ui/error-state';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigate-back';
import { ScrollScreen } from '../../../ui/screen';
import { STARTING_POINTS } from '../definition/starting-points';
import { TRIGGER_KINDS } from '../definition/trigger-kinds';
import { BotForm } from './bot-form';

export function NewBotScreen(): ReactNode {
  const userId = useCurrentUserId();
  const { startingPointId } = useLocalSearchParams<{ startingPointId?: string }>();
  const startingPoint = STARTING_POINTS.find(({ id }) => id === startingPointId);
  const emptyDefinition = { trigger: TRIGGER_KINDS.messageMatched.createTrigger(), actions: [] };
  const definition = startingPoint?.createDefinition(userId) ?? emptyDefinition;
  return <BotForm defaultValues={{ ...definition, name: startingPoint?.name ?? '', roomIds: [] }} />;
}

export function BotScreen(): ReactNode {
  const { botId } = useLocalSearchParams<{ botId: string }>();
  const botsQuery = useQuery(getBotsQuery());
  const bot = botsQuery.data?.find(({ id }) => id === botId);
  if (bot) {
    const { name, trigger, actions, roomIds } = bot;
    return <BotForm bot={bot} defaultValues={{ name, trigger, actions, roomIds }} />;
  }
  return (
    <ScrollScreen header={<Header leading="close" title="Bot" />}>
      <QueryState query={botsQuery}>
        {() => (
          <ErrorState
            icon={SearchX}
            tone="neutral"
            title="This bot was deleted"
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryState>
    </ScrollScreen>
  );
}
