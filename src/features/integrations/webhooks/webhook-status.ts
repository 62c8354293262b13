import type { Tone } from '../../../theme/tones';
import type { Webhook, WebhookDelivery } from '../../../types/integrations';

interface StatusBadge {
  label: string;
  tone: Tone;
}

export const OFF_BADGE: StatusBadge = { label: 'Off', tone: 'neutral' };

export const DELIVERY_BADGES: Record<WebhookDelivery['status'], StatusBadge> = {
  pending: { label: 'Sending', tone: 'neutral' },
  retrying: { label: 'Retrying', tone: 'warning' },
  delivered: { label: 'Delivered', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function getWebhookBadge({ isAttached, enabled, lastDeliveryStatus }: Webhook): StatusBadge {
  if (!isAttached) return { label: 'Removed', tone: 'danger' };
  if (!enabled) return OFF_BADGE;
  return lastDeliveryStatus ? DELIVERY_BADGES[lastDeliveryStatus] : { label: 'On', tone: 'primary' };
}
