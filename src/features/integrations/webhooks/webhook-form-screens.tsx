import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getWebhookQuery } from '../../../api/webhooks/webhook-queries';
import { FormLoader } from '../../../components/form-loader';
import { WebhookForm } from './webhook-form';

export function NewWebhookScreen(): ReactNode {
  const { direction } = useLocalSearchParams<{ direction?: string }>();
  return <WebhookForm direction={direction === 'out' ? 'out' : 'in'} />;
}

export function EditWebhookScreen(): ReactNode {
  const { webhookId } = useLocalSearchParams<{ webhookId: string }>();
  const webhookQuery = useQuery(getWebhookQuery(webhookId));
  return (
    <FormLoader title="Edit webhook" query={webhookQuery} notFoundTitle="This webhook was deleted">
      {(webhook) => <WebhookForm direction={webhook.direction} webhook={webhook} />}
    </FormLoader>
  );
}
