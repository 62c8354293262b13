import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Power from 'lucide-react-native/icons/power';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { getWebhookQuery } from '../../../api/webhooks/webhook-queries';
import { setWebhookAttached } from '../../../api/webhooks/webhook-requests';
import { QueryState } from '../../../components/query-state';
import { runAction } from '../../../components/run-action';
import { maskSecret } from '../../../components/secrets/format-secret';
import { SecretsScreen } from '../../../components/secrets/secrets-screen';
import { SettingsHeader } from '../../../components/settings-header';
import { formatRelativeTime } from '../../../lib/format-date';
import type { Webhook } from '../../../types/integrations';
import { Banner } from '../../../ui/banner';
import { TextButton } from '../../../ui/button';
import { EntityHeading } from '../../../ui/entity-heading';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { SwitchRow } from '../../../ui/switch';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { RecentDeliveriesSection } from '../deliveries/recent-deliveries-section';
import { INTEGRATION_KINDS } from '../integration-kinds';
import { getWebhookRoute } from '../integration-routes';
import { IntegrationSkeleton } from '../integration-skeleton';
import { IntegrationTile } from '../integration-tile';
import { EVENT_TYPES } from './event-types';
import { SetupGuidesSection } from './setup-guides-section';
import { useWebhookRoom } from './use-webhook-room';
import { confirmAndRotateSecret, confirmAndDeleteWebhook, setWebhookEnabled } from './webhook-actions';

export function WebhookScreen(): ReactNode {
  const { webhookId } = useLocalSearchParams<{ webhookId: string }>();
  const webhookQuery = useQuery(getWebhookQuery(webhookId));
  const route = getWebhookRoute(webhookId);
  const editAction = { icon: Pencil, label: 'Edit webhook', onPress: () => router.push(`${route}/edit`) };
  const hasLargeText = useHasLargeText();
  const title = webhookQuery.data && !hasLargeText ? INTEGRATION_KINDS[webhookQuery.data.direction].label : 'Webhook';
  return (
    <SecretsScreen
      route={route}
      header={<SettingsHeader title={title} actions={webhookQuery.isSuccess ? [editAction] : []} />}
    >
      <QueryState query={webhookQuery} skeleton={<IntegrationSkeleton />} notFoundTitle="This webhook was deleted">
        {(webhook) => <WebhookDetails webhook={webhook} />}
      </QueryState>
    </SecretsScreen>
  );
}

function WebhookDetails({ webhook }: { webhook: Webhook }): ReactNode {
  const queryClient = useQueryClient();
  const { name, direction, targetUrl, events, lastReceivedAt } = webhook;
  const { roomTitle, isRoomProtected } = useWebhookRoom(webhook.roomId);
  return (
    <>
      <EntityHeading image={<IntegrationTile kind={direction} size={64} />} title={name} subtitle={roomTitle} />
      {!webhook.isAttached && <RemovedBanner webhook={webhook} isRoomProtected={isRoomProtected} />}
      <ListSection>
        <SwitchRow
          icon={Power}
          tone="success"
          title="Enabled"
          value={webhook.enabled}
          onValueChange={(enabled) => setWebhookEnabled(queryClient, webhook, enabled)}
        />
        {direction === 'out' && (
          <>
            <ListRow icon={Link} tone="info" title="Target URL" subtitle={targetUrl} />
            <ListRow
              icon={Zap}
              tone="pink"
              title="Events"
              subtitle={events.map((eventType) => EVENT_TYPES[eventType].title).join(', ')}
              numberOfLines={6}
            />
          </>
        )}
        {direction === 'in' && webhook.roomId && (
          <ListRow
            icon={Clock}
            tone="info"
            title="Last request"
            value={lastReceivedAt ? formatRelativeTime(lastReceivedAt) : 'None yet'}
          />
        )}
        <ListRow
          icon={KeyRound}
          tone="warning"
          title="Signing secret"
          subtitle={maskSecret(webhook.secretSuffix)}
          control={
            <TextButton
              label="Rotate"
              aria-label="Rotate secret"
              onPress={() => confirmAndRotateSecret(queryClient, webhook, isRoomProtected)}
            />
          }
        />
      </ListSection>
      {direction === 'in' ? <SetupGuidesSection /> : <RecentDeliveriesSection webhook={webhook} />}
      <ListSection>
        <ListRow
          icon={Trash}
          title="Delete webhook"
          destructive
          onPress={() => confirmAndDeleteWebhook(queryClient, webhook)}
        />
      </ListSection>
    </>
  );
}

function RemovedBanner({
  webhook: { id, roomId },
  isRoomProtected,
}: {
  webhook: Webhook;
  isRoomProtected: boolean;
}): ReactNode {
  const queryClient = useQueryClient();
  if (!roomId || isRoomProtected) {
    return <Banner message="It was removed from its room. An owner can add it again in Room settings." />;
  }
  const attachWebhook = () => runAction(() => setWebhookAttached(queryClient, id, roomId, true));
  return <Banner message="It was removed from its room." action={{ label: 'Add again', onPress: attachWebhook }} />;
}
