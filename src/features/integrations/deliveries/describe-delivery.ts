import type { WebhookDelivery } from '../../../types/integrations';

type DeliveryResult = Pick<WebhookDelivery, 'status' | 'errorCode' | 'responseStatus'>;

const FAILURE_TEXTS = {
  timeout: "The target didn't answer in time",
  connection_failed: "Couldn't connect to the target",
  private_target: 'The target is on a private network',
  webhook_disabled: 'The webhook was off',
  content_erased: 'Its content was deleted first',
};

/** The target's HTTP status is shown, because the admin needs it to fix the other service. */
export function describeDeliveryResult({ status, errorCode, responseStatus }: DeliveryResult): string {
  if (errorCode && errorCode !== 'http_status') return FAILURE_TEXTS[errorCode];
  if (status === 'pending' || !responseStatus) return 'Waiting to be sent';
  const answer = `The target answered ${responseStatus}`;
  if (responseStatus === 410) return `${answer}, which turns the webhook off`;
  return responseStatus >= 300 && responseStatus < 400 ? `${answer}. Redirects aren't followed.` : answer;
}
