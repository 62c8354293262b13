import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getBotsQuery } from '../../../api/bots/bot-queries';
import { FormLoader, FormNotFoundScreen } from '../../../components/form-loader';
import { useCurrentUserId } from '../../../store/session-store';
import { BOT_PRESETS } from '../definition/bot-presets';
import { TRIGGER_KINDS } from '../definition/trigger-kinds';
import { BotForm } from './bot-form';

export function NewBotScreen(): ReactNode {
  const userId = useCurrentUserId();
  const { presetId } = useLocalSearchParams<{ presetId?: string }>();
  const preset = BOT_PRESETS.find(({ id }) => id === presetId);
  const emptyDefinition = { trigger: TRIGGER_KINDS.messageMatched.createTrigger(), actions: [] };
  const definition = preset?.createDefinition(userId) ?? emptyDefinition;
  return <BotForm defaultValues={{ ...definition, name: preset?.name ?? '', roomIds: [] }} />;
}

export function BotScreen(): ReactNode {
  const { botId } = useLocalSearchParams<{ botId: string }>();
  const botsQuery = useQuery(getBotsQuery());

  return (
    <FormLoader title="Bot" query={botsQuery}>
      {(bots) => {
        const bot = bots.find(({ id }) => id === botId);
        if (!bot) return <FormNotFoundScreen title="Bot" notFoundTitle="This bot was deleted" />;
        const { name, trigger, actions, roomIds } = bot;
        return <BotForm bot={bot} defaultValues={{ name, trigger, actions, roomIds }} />;
      }}
    </FormLoader>
  );
}
