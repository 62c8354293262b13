import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../../components/show-error-toast';
import type { WebhookDelivery } from '../../../types/integrations';
import type { ButtonProps } from '../../../ui/button';
import { showToast } from '../../../ui/toast';
import { describeDeliveryResult } from './describe-delivery';

interface DeliveryAttempt {
  buttonProps: Pick<ButtonProps, 'loading' | 'onPress'>;
  /** The delivery after the last attempt. */
  result: WebhookDelivery | undefined;
}

/** Drives a button that sends a delivery, and reports the outcome in a toast. */
export function useDeliveryAttempt(sendDelivery: () => Promise<WebhookDelivery>): DeliveryAttempt {
  const { mutate, isPending, data } = useMutation({
    mutationFn: sendDelivery,
    onSuccess: (delivery) =>
      showToast(delivery.status === 'delivered' ? 'The target accepted it' : describeDeliveryResult(delivery)),
    onError: (error) => showErrorToast(error),
  });
  return { buttonProps: { loading: isPending, onPress: () => mutate() }, result: data };
}
