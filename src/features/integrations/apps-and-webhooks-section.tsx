import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactNode } from 'react';

import { getRoomServiceAccountsQuery } from '../../api/service-accounts/service-account-queries';
import { setServiceAccountAttached } from '../../api/service-accounts/service-account-requests';
import { useCurrentUser } from '../../api/users/user-queries';
import { getRoomWebhooksQuery } from '../../api/webhooks/webhook-queries';
import { setWebhookAttached } from '../../api/webhooks/webhook-requests';
import type { AutomationSource } from '../../components/automations/automation-source';
import { AutomationsSection } from '../../components/automations/automations-section';
import type { RoomWebhook, WebhookDirection } from '../../types/integrations';
import type { Room } from '../../types/rooms';
import type { SheetAction } from '../../ui/action-sheet';
import { Banner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { INTEGRATION_KINDS } from './integration-kinds';
import { getServiceAccountRoute, getWebhookRoute } from './integration-routes';
import { EVENT_TYPES } from './webhooks/event-types';
import { OFF_BADGE } from './webhooks/webhook-status';

/** The Room Settings section that tells every member which outside services post in the room or read it. */
export function AppsAndWebhooksSection({ room }: { room: Room }): ReactNode {
  const sources = [useRoomServiceAccounts(room.id), useRoomWebhooks(room.id, 'in'), useRoomWebhooks(room.id, 'out')];
  return <AutomationsSection room={room} title="Apps and webhooks" sources={sources} />;
}

function useAdminActions(): (route: string) => SheetAction[] {
  const isAdmin = useCurrentUser()?.role === 'admin';
  return (route) => (isAdmin ? [{ label: 'Open in Integrations', icon: Plug, onPress: () => router.push(route) }] : []);
}

function useRoomServiceAccounts(roomId: string): AutomationSource {
  const queryClient = useQueryClient();
  const query = useQuery(getRoomServiceAccountsQuery(roomId));
  const getAdminActions = useAdminActions();
  return {
    ...INTEGRATION_KINDS.serviceAccount,
    kind: 'serviceAccount',
    query,
    automations: (query.data ?? []).map((account) => ({
      ...account,
      description: 'Reads and posts',
      details: (
        <Banner message="Whoever has this app's token can read this room's history, post in it, and change its tasks and files. Restricted files stay hidden." />
      ),
      actions: getAdminActions(getServiceAccountRoute(account.id)),
    })),
    setAttached: (id, isAttached) => setServiceAccountAttached(queryClient, id, roomId, isAttached),
  };
}

function useRoomWebhooks(roomId: string, direction: WebhookDirection): AutomationSource {
  const queryClient = useQueryClient();
  const query = useQuery(getRoomWebhooksQuery(roomId));
  const getAdminActions = useAdminActions();
  const webhooks = query.data?.filter((webhook) => webhook.direction === direction) ?? [];
  return {
    ...INTEGRATION_KINDS[direction],
    kind: 'webhook',
    query,
    automations: webhooks.map((webhook) => ({
      ...webhook,
      description: direction === 'in' ? 'Posts here, reads nothing' : `Sends to ${webhook.targetHost}`,
      badge: webhook.enabled ? undefined : OFF_BADGE,
      details: direction === 'out' && <SentEvents events={webhook.events} />,
      actions: getAdminActions(getWebhookRoute(webhook.id)),
    })),
    setAttached: (id, isAttached) => setWebhookAttached(queryClient, id, roomId, isAttached),
  };
}

function SentEvents({ events }: Pick<RoomWebhook, 'events'>): ReactNode {
  return (
    <ListSection title="What it sends">
      {events.map((eventType) => (
        <ListRow key={eventType} {...EVENT_TYPES[eventType]} />
      ))}
    </ListSection>
  );
}
