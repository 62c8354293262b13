import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { getDeliveriesQuery } from '../../../api/webhooks/webhook-queries';
import { sendTestDelivery } from '../../../api/webhooks/webhook-requests';
import { QueryState } from '../../../components/query-state';
import type { Webhook } from '../../../types/integrations';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { ListSkeleton } from '../../../ui/skeleton';
import { getWebhookRoute } from '../integration-routes';
import { DeliveryRow } from './delivery-row';
import { useDeliveryAttempt } from './use-delivery-attempt';

const RECENT_DELIVERY_COUNT = 3;

export function RecentDeliveriesSection({ webhook }: { webhook: Webhook }): ReactNode {
  if (webhook.roomId) return <RecentDeliveries webhookId={webhook.id} />;
  return (
    <Banner tone="neutral" icon={Lock} message="Only admins who are in its private room can see its deliveries." />
  );
}

function RecentDeliveries({ webhookId }: { webhookId: string }): ReactNode {
  const queryClient = useQueryClient();
  const deliveriesQuery = useInfiniteQuery(getDeliveriesQuery(webhookId));
  const { buttonProps } = useDeliveryAttempt(() => sendTestDelivery(queryClient, webhookId));
  const deliveries = deliveriesQuery.data?.pages[0]?.items ?? [];
  const openLogAction = { label: 'See all', onPress: () => router.push(`${getWebhookRoute(webhookId)}/deliveries`) };
  return (
    <>
      <Button label="Send a test" icon={Send} variant="tonal" {...buttonProps} />
      <QueryState query={deliveriesQuery} skeleton={<ListSkeleton rowCount={RECENT_DELIVERY_COUNT} />}>
        {() => (
          <ListSection
            title="Recent deliveries"
            action={deliveries.length > RECENT_DELIVERY_COUNT ? openLogAction : undefined}
          >
            {deliveries.slice(0, RECENT_DELIVERY_COUNT).map((delivery) => (
              <DeliveryRow key={delivery.id} delivery={delivery} />
            ))}
            {deliveries.length === 0 && (
              <ListRow title="Nothing sent yet" subtitle="Deliveries stay here for 7 days." />
            )}
          </ListSection>
        )}
      </QueryState>
    </>
  );
}
