import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { getDeliveriesQuery, getWebhookQuery } from '../../../api/webhooks/webhook-queries';
import { getPagingProps } from '../../../components/paging-props';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { DeliveryRow } from './delivery-row';

export function DeliveriesScreen(): ReactNode {
  const { webhookId } = useLocalSearchParams<{ webhookId: string }>();
  const { data: webhook } = useQuery(getWebhookQuery(webhookId));
  const deliveriesQuery = useInfiniteQuery(getDeliveriesQuery(webhookId));
  return (
    <Screen header={<SettingsHeader title="Delivery log" subtitle={webhook && `${webhook.name} · Past 7 days`} />}>
      <QueryState query={deliveriesQuery} skeleton={<CardListSkeleton />} notFoundTitle="This webhook was deleted">
        {({ pages }) => (
          <CardList
            items={pages.flatMap((page) => page.items)}
            renderRow={(delivery) => <DeliveryRow delivery={delivery} />}
            emptyState={
              <EmptyState
                icon={Send}
                sideIcons={null}
                title="Nothing sent yet"
                description="Each event appears here once it happens."
              />
            }
            {...getPagingProps(deliveriesQuery)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
