import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getWebhookQuery } from '../../../api/webhooks/webhook-queries';
import { QueryState } from '../../../components/query-state';
import { Header } from '../../../ui/header';
import { ScrollScreen } from '../../../ui/screen';
import { WebhookForm } from './webhook-form';

export function NewWebhookScreen(): ReactNode {
  const { direction } = useLocalSearchParams<{ direction?: string }>();
  return <WebhookForm direction={direction === 'out' ? 'out' : 'in'} />;
}

export function EditWebhookScreen(): ReactNode {
  const { webhookId } = useLocalSearchParams<{ webhookId: string }>();
  const webhookQuery = useQuery(getWebhookQuery(webhookId));
  if (webhookQuery.data) return <WebhookForm direction={webhookQuery.data.direction} webhook={webhookQuery.data} />;
  return (
    <ScrollScreen header={<Header leading="close" title="Edit webhook" />}>
      <QueryState query={webhookQuery} notFoundTitle="This webhook was deleted">
        {() => null}
      </QueryState>
    </ScrollScreen>
  );
}
