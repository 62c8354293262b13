import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryState } from '../../components/query-state';
import { getMessageRoute } from '../../lib/message-links';
import { useSessionStore } from '../../store/session-store';
import { useMessage } from '../../sync/messages/use-messages';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { FeedSkeleton } from './feed/feed-skeleton';

/** The target of a copied link, which holds only the message's id. `server` is compared and never contacted. */
export function MessageLinkScreen(): ReactNode {
  const { messageId, server } = useLocalSearchParams<{ messageId: string; server?: string }>();
  const isOtherServer = useSessionStore(({ session }) => server !== undefined && server !== session?.serverUrl);
  const messageQuery = useMessage(messageId);

  return (
    <Screen header={<Header />}>
      <QueryState
        query={messageQuery}
        skeleton={<FeedSkeleton />}
        notFoundTitle={isOtherServer ? 'This message is in another workspace' : 'This message no longer exists'}
      >
        {(message) => <Redirect href={getMessageRoute(message)} />}
      </QueryState>
    </Screen>
  );
}
