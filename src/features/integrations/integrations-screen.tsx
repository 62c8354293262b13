import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { getServiceAccountsQuery } from '../../api/service-accounts/service-account-queries';
import { getWebhooksQuery } from '../../api/webhooks/webhook-queries';
import { QueryState } from '../../components/query-state';
import { SecretsScreen } from '../../components/secrets/secrets-screen';
import { SettingsHeader } from '../../components/settings-header';
import type { ServiceAccount, Webhook, WebhookDirection } from '../../types/integrations';
import { showActionSheet } from '../../ui/action-sheet';
import { EmptyState } from '../../ui/empty-state';
import { ListSection } from '../../ui/list-section';
import { INTEGRATION_KINDS } from './integration-kinds';
import { INTEGRATIONS_ROUTE } from './integration-routes';
import { promptToCreateServiceAccount } from './service-accounts/service-account-actions';
import { ServiceAccountRow } from './service-accounts/service-account-row';
import { WebhookRow } from './webhooks/webhook-row';

function showNewIntegrationSheet(queryClient: QueryClient): Promise<void> {
  const openWebhookForm = (direction: WebhookDirection) =>
    router.push(`${INTEGRATIONS_ROUTE}/webhooks/new?direction=${direction}`);
  const actions = [
    { ...INTEGRATION_KINDS.in, onPress: () => openWebhookForm('in') },
    { ...INTEGRATION_KINDS.out, onPress: () => openWebhookForm('out') },
    { ...INTEGRATION_KINDS.serviceAccount, onPress: () => promptToCreateServiceAccount(queryClient) },
  ];
  return showActionSheet({ title: 'New integration', groups: [actions] });
}

export function IntegrationsScreen(): ReactNode {
  const queryClient = useQueryClient();
  // A drawer page stays mounted, so it subscribes anew on focus to refetch the statuses.
  const subscribed = useIsFocused();
  const webhooksQuery = useQuery({ ...getWebhooksQuery(), subscribed });
  const accountsQuery = useQuery({ ...getServiceAccountsQuery(), subscribed });
  const addAction = { icon: Plus, label: 'New integration', onPress: () => showNewIntegrationSheet(queryClient) };

  function renderContent(webhooks: Webhook[], accounts: ServiceAccount[]): ReactNode {
    if (webhooks.length + accounts.length === 0) {
      return (
        <EmptyState
          icon={Plug}
          sideIcons={[INTEGRATION_KINDS.in.icon, INTEGRATION_KINDS.serviceAccount.icon]}
          title="No integrations yet"
          description="Bring code reviews and alerts into your rooms, or send what happens here to other tools."
          action={{ ...addAction, label: 'Add an integration' }}
        />
      );
    }
    return (
      <>
        <WebhookSection direction="in" webhooks={webhooks} />
        <WebhookSection direction="out" webhooks={webhooks} />
        {accounts.length > 0 && (
          <ListSection title="Apps">
            {accounts.map((account) => (
              <ServiceAccountRow key={account.id} account={account} />
            ))}
          </ListSection>
        )}
      </>
    );
  }

  return (
    <SecretsScreen
      route={INTEGRATIONS_ROUTE}
      header={<SettingsHeader leading="menu" title="Integrations" actions={[addAction]} />}
    >
      <QueryState query={webhooksQuery}>
        {(webhooks) => <QueryState query={accountsQuery}>{(accounts) => renderContent(webhooks, accounts)}</QueryState>}
      </QueryState>
    </SecretsScreen>
  );
}

function WebhookSection({ direction, webhooks }: { direction: WebhookDirection; webhooks: Webhook[] }): ReactNode {
  const sectionWebhooks = webhooks.filter((webhook) => webhook.direction === direction);
  if (sectionWebhooks.length === 0) return null;
  return (
    <ListSection title={`${INTEGRATION_KINDS[direction].label}s`}>
      {sectionWebhooks.map((webhook) => (
        <WebhookRow key={webhook.id} webhook={webhook} />
      ))}
    </ListSection>
  );
}
