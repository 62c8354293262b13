import type { QueryClient } from '@tanstack/react-query';

import { deleteWebhook, rotateWebhookSecret, updateWebhook } from '../../../api/webhooks/webhook-requests';
import { runAction } from '../../../components/run-action';
import { discardSecrets, revealSecrets } from '../../../components/secrets/revealed-secrets';
import type { IssuedWebhook, Webhook } from '../../../types/integrations';
import { navigateBack } from '../../../ui/navigate-back';
import { getWebhookRoute, INTEGRATIONS_ROUTE } from '../integration-routes';

export function revealWebhookSecrets(route: string, { url, secret }: IssuedWebhook): void {
  revealSecrets(route, [...(url ? [{ label: 'URL', value: url }] : []), { label: 'Signing secret', value: secret }]);
}

export async function setWebhookEnabled(
  queryClient: QueryClient,
  { id, name }: Webhook,
  enabled: boolean,
): Promise<void> {
  await runAction(() => updateWebhook(queryClient, id, { enabled }), {
    successMessage: `${name} is ${enabled ? 'on' : 'off'}`,
    undo: () => updateWebhook(queryClient, id, { enabled: !enabled }),
  });
}

/** `isRoomProtected` is true for a private room that the user does not own. */
export async function confirmAndRotateSecret(
  queryClient: QueryClient,
  webhook: Webhook,
  isRoomProtected: boolean,
): Promise<void> {
  const isLeavingRoom = isRoomProtected && webhook.direction === 'in';
  async function rotateSecret(): Promise<void> {
    revealWebhookSecrets(getWebhookRoute(webhook.id), await rotateWebhookSecret(queryClient, webhook.id));
    // The list can still be showing the previous secret.
    discardSecrets(INTEGRATIONS_ROUTE);
  }
  await runAction(rotateSecret, {
    confirmation: {
      title: `Rotate the secret of “${webhook.name}”?`,
      message: isLeavingRoom
        ? 'The current secret stops working, and the webhook leaves its private room until an owner adds it again.'
        : 'The current secret stops working at once. Enter the new one in the other service.',
      confirmLabel: 'Rotate',
    },
  });
}

export async function confirmAndDeleteWebhook(
  queryClient: QueryClient,
  { id, name, direction }: Webhook,
): Promise<void> {
  const isDeleted = await runAction(() => deleteWebhook(queryClient, id), {
    confirmation: {
      title: `Delete “${name}”?`,
      message: direction === 'in' ? 'Its URL stops working. Its messages stay.' : 'Its delivery log is deleted too.',
      confirmLabel: 'Delete',
    },
    successMessage: 'Webhook deleted',
  });
  if (!isDeleted) return;
  discardSecrets(INTEGRATIONS_ROUTE);
  navigateBack();
}
