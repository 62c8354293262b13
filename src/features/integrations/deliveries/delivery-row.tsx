import type { ReactNode } from 'react';

import { formatDateTime } from '../../../lib/format-date';
import type { WebhookDelivery } from '../../../types/integrations';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { EVENT_TYPES } from '../webhooks/event-types';
import { DELIVERY_BADGES } from '../webhooks/webhook-status';
import { showDeliverySheet } from './delivery-sheet';

export function DeliveryRow({ delivery }: { delivery: WebhookDelivery }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      {...EVENT_TYPES[delivery.eventType]}
      tone="neutral"
      subtitle={formatDateTime(delivery.createdAt)}
      trailing={<Badge {...DELIVERY_BADGES[delivery.status]} />}
      chevron={!isNarrow}
      onPress={() => showDeliverySheet(delivery)}
    />
  );
}
