export const INTEGRATIONS_ROUTE = '/integrations';

export function getWebhookRoute(webhookId: string): string {
  return `${INTEGRATIONS_ROUTE}/webhooks/${webhookId}`;
}

export function getServiceAccountRoute(serviceAccountId: string): string {
  return `${INTEGRATIONS_ROUTE}/apps/${serviceAccountId}`;
}
