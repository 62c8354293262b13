import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { getBotRunsQuery, getBotsQuery } from '../../../api/bots/bot-queries';
import { useUser } from '../../../api/users/user-queries';
import { useRoomTitles } from '../../../components/automations/use-room-titles';
import { getPagingProps } from '../../../components/paging-props';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import { formatDateTime, formatListTimestamp } from '../../../lib/format-date';
import type { BotRun } from '../../../types/bots';
import { showActionSheet } from '../../../ui/action-sheet';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { ActionRow } from '../definition/definition-rows';
import { describeFailure, getActionStatus, RUN_STATUSES } from './run-descriptions';

export function RunHistoryScreen(): ReactNode {
  const { botId } = useLocalSearchParams<{ botId: string }>();
  const bot = useQuery(getBotsQuery()).data?.find(({ id }) => id === botId);
  const runsQuery = useInfiniteQuery(getBotRunsQuery(botId));
  const getRoomTitle = useRoomTitles();

  return (
    <Screen header={<SettingsHeader title="Run history" subtitle={bot?.name} />}>
      <QueryState query={runsQuery} skeleton={<CardListSkeleton />} notFoundTitle="This bot was deleted">
        {({ pages }) => (
          <CardList
            items={pages.flatMap((page) => page.items)}
            renderRow={(run) => <RunRow run={run} roomTitle={getRoomTitle(run.roomId)} />}
            emptyState={
              <EmptyState
                icon={History}
                sideIcons={null}
                title="No runs yet"
                description="Runs in the rooms that you can see are listed here for 90 days."
                secondaryAction={{ label: 'Go back', onPress: navigateBack }}
              />
            }
            {...getPagingProps(runsQuery)}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function RunRow({ run, roomTitle }: { run: BotRun; roomTitle: string }): ReactNode {
  const isNarrow = useIsNarrow();
  const requester = useUser(run.requestedBy);
  const { label, icon, tone } = RUN_STATUSES[run.status];
  const failureReason = describeFailure(run);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={run.status === 'waiting' ? 'Waiting for approval' : label}
      subtitle={requester ? `${requester.displayName} in ${roomTitle}` : roomTitle}
      value={formatListTimestamp(run.createdAt)}
      chevron={!isNarrow}
      onPress={() => showRunDetails(run)}
    >
      {failureReason && (
        <Text variant="subhead" color="danger">
          {failureReason}
        </Text>
      )}
    </ListRow>
  );
}

function showRunDetails(run: BotRun): void {
  const { roomId, sourceMessageId } = run;
  const failureReason = describeFailure(run);
  const openAction = {
    label: sourceMessageId ? 'Open the message' : 'Open the room',
    icon: MessageCircle,
    onPress: () => router.push(sourceMessageId ? `/messages/${sourceMessageId}` : `/rooms/${roomId}`),
  };
  void showActionSheet({
    title: formatDateTime(run.createdAt),
    renderHeader: () => (
      <>
        {failureReason && <Banner tone="danger" message={failureReason} />}
        <ListSection>
          {run.actions.map((action, index) => (
            <ActionRow
              key={index}
              action={action}
              index={index}
              trailing={<Badge {...getActionStatus(run, index)} />}
            />
          ))}
        </ListSection>
      </>
    ),
    groups: [[openAction]],
  });
}
