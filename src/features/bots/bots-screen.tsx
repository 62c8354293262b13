import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BotIcon from 'lucide-react-native/icons/bot';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBotsQuery } from '../../api/bots/bot-queries';
import { QueryState } from '../../components/query-state';
import { SettingsHeader } from '../../components/settings-header';
import { spacing } from '../../theme/metrics';
import type { Bot } from '../../types/bots';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { BOT_PRESETS } from './definition/bot-presets';
import { STATUS_BADGES } from './definition/bot-statuses';
import { describeActivity } from './definition/describe-activity';
import { summarizeTrigger, TRIGGER_KINDS } from './definition/trigger-kinds';
import { useBotActions } from './definition/use-bot-actions';

const NEW_BOT_ACTION = { icon: Plus, label: 'New bot', onPress: () => router.push('/bots/new') };

export function BotsScreen(): ReactNode {
  const botsQuery = useQuery(getBotsQuery());
  return (
    <ScrollScreen header={<SettingsHeader leading="menu" title="Bots" actions={[NEW_BOT_ACTION]} />}>
      <QueryState query={botsQuery}>
        {(bots) => (
          <>
            {bots.length > 0 ? (
              <ListSection>
                {bots.map((bot) => (
                  <BotRow key={bot.id} bot={bot} />
                ))}
              </ListSection>
            ) : (
              <EmptyState
                icon={BotIcon}
                sideIcons={[MessageCircle, BadgeCheck]}
                title="No bots yet"
                description="A bot posts reminders, adds tasks and asks for approvals in your rooms."
                action={{ ...NEW_BOT_ACTION, label: 'Build a bot' }}
              />
            )}
            <PresetsSection />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

function BotRow({ bot }: { bot: Bot }): ReactNode {
  const hasLargeText = useHasLargeText();
  const showBotActions = useBotActions();
  const { icon, tone } = TRIGGER_KINDS[bot.trigger.kind];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={bot.name}
      subtitle={summarizeTrigger(bot.trigger)}
      isControlFixed
      control={
        <IconButton
          icon={Ellipsis}
          label={`Actions for ${bot.name}`}
          color="textTertiary"
          onPress={() => showBotActions(bot)}
          style={styles.menuButton}
        />
      }
      onPress={() => router.push(`/bots/${bot.id}`)}
    >
      <View style={[styles.status, hasLargeText && styles.wrappingStatus]}>
        <Badge {...STATUS_BADGES[bot.status]} />
        <Text variant="caption" color="textTertiary" style={styles.activity}>
          {describeActivity(bot)}
        </Text>
      </View>
    </ListRow>
  );
}

function PresetsSection(): ReactNode {
  return (
    <ListSection title="Start from an example">
      {BOT_PRESETS.map(({ id, name, description, icon, tone }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={icon} tone={tone} />}
          title={name}
          subtitle={description}
          chevron
          onPress={() => router.push(`/bots/new?presetId=${id}`)}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: spacing.xs,
  },
  wrappingStatus: { flexWrap: 'wrap' },
  activity: { flexShrink: 1 },
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
