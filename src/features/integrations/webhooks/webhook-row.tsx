import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { maskSecret } from '../../../components/secrets/format-secret';
import { formatCount } from '../../../lib/format-count';
import type { Webhook } from '../../../types/integrations';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { Switch } from '../../../ui/switch';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { getWebhookRoute } from '../integration-routes';
import { IntegrationTile } from '../integration-tile';
import { useWebhookRoom } from './use-webhook-room';
import { setWebhookEnabled } from './webhook-actions';
import { getWebhookBadge } from './webhook-status';

export function WebhookRow({ webhook }: { webhook: Webhook }): ReactNode {
  const queryClient = useQueryClient();
  const { id, name, direction, events, enabled } = webhook;
  const { roomTitle } = useWebhookRoom(webhook.roomId);
  const hasLargeText = useHasLargeText();
  const separator = useIsNarrow() ? '\n' : ' · ';
  const summary = direction === 'in' ? roomTitle : formatCount(events.length, 'event');
  const hasSwitch = direction === 'in' && webhook.isAttached;
  return (
    <ListRow
      leading={<IntegrationTile kind={direction} />}
      title={name}
      subtitle={[summary, maskSecret(webhook.secretSuffix)].join(separator)}
      trailing={!hasSwitch && <Badge {...getWebhookBadge(webhook)} />}
      isControlFixed={!hasLargeText}
      control={
        hasSwitch && (
          <Switch
            label={name}
            value={enabled}
            onValueChange={(value) => setWebhookEnabled(queryClient, webhook, value)}
          />
        )
      }
      onPress={() => router.push(getWebhookRoute(id))}
    />
  );
}
