import { useQueryClient } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { repeatDelivery } from '../../../api/webhooks/webhook-requests';
import { formatCount } from '../../../lib/format-count';
import { formatDateTime, formatRelativeTime } from '../../../lib/format-date';
import type { WebhookDelivery } from '../../../types/integrations';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { Footnote } from '../../../ui/footnote';
import { ListRow } from '../../../ui/list-row';
import { ListSection, SectionHeader } from '../../../ui/list-section';
import { showSheet } from '../../../ui/show-sheet';
import { Text } from '../../../ui/text';
import { EVENT_TYPES } from '../webhooks/event-types';
import { DELIVERY_BADGES } from '../webhooks/webhook-status';
import { describeDeliveryResult } from './describe-delivery';
import { useDeliveryAttempt } from './use-delivery-attempt';

export function showDeliverySheet(delivery: WebhookDelivery): void {
  void showSheet({
    title: `${EVENT_TYPES[delivery.eventType].title} · ${formatDateTime(delivery.createdAt)}`,
    renderContent: () => <DeliveryDetails initialDelivery={delivery} />,
  });
}

function DeliveryDetails({ initialDelivery }: { initialDelivery: WebhookDelivery }): ReactNode {
  const queryClient = useQueryClient();
  const { buttonProps, result } = useDeliveryAttempt(() => repeatDelivery(queryClient, initialDelivery.id));
  const delivery = result ?? initialDelivery;
  const { payload, attemptCount, nextAttemptAt } = delivery;
  const attemptsText = formatCount(attemptCount, 'attempt');
  return (
    <>
      <ListSection>
        <ListRow
          title={describeDeliveryResult(delivery)}
          subtitle={nextAttemptAt ? `${attemptsText} · next ${formatRelativeTime(nextAttemptAt)}` : attemptsText}
          numberOfLines={3}
          trailing={<Badge {...DELIVERY_BADGES[delivery.status]} />}
        />
      </ListSection>
      {payload ? (
        <>
          <Button label="Send again" icon={RotateCw} variant="tonal" {...buttonProps} />
          <Payload payload={payload} />
        </>
      ) : (
        <Footnote text="What it held was deleted or restricted, so it can't be shown or sent again." />
      )}
    </>
  );
}

function Payload({ payload }: { payload: string }): ReactNode {
  const copyAction = { label: 'Copy', 'aria-label': 'Copy payload', onPress: () => copyToClipboard(payload) };
  return (
    <View>
      <SectionHeader title="Payload" action={copyAction} />
      <Card>
        <ScrollView horizontal>
          <Text variant="code" color="textSecondary">
            {JSON.stringify(JSON.parse(payload), null, 2)}
          </Text>
        </ScrollView>
      </Card>
    </View>
  );
}
