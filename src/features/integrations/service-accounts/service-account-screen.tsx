import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { getServiceAccountQuery } from '../../../api/service-accounts/service-account-queries';
import { QueryState } from '../../../components/query-state';
import { maskSecret } from '../../../components/secrets/format-secret';
import { SecretsScreen } from '../../../components/secrets/secrets-screen';
import { SettingsHeader } from '../../../components/settings-header';
import type { ServiceAccount } from '../../../types/integrations';
import { TextButton } from '../../../ui/button';
import { EntityHeading } from '../../../ui/entity-heading';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { getServiceAccountRoute } from '../integration-routes';
import { IntegrationSkeleton } from '../integration-skeleton';
import { IntegrationTile } from '../integration-tile';
import { RoomsSection } from './rooms-section';
import {
  confirmAndIssueToken,
  confirmAndDeleteServiceAccount,
  confirmAndRevokeToken,
  promptToRenameServiceAccount,
} from './service-account-actions';
import { summarizeServiceAccount } from './service-account-row';

export function ServiceAccountScreen(): ReactNode {
  const queryClient = useQueryClient();
  const { serviceAccountId } = useLocalSearchParams<{ serviceAccountId: string }>();
  const accountQuery = useQuery(getServiceAccountQuery(serviceAccountId));
  const actions = accountQuery.isSuccess
    ? [
        {
          icon: Pencil,
          label: 'Edit name',
          onPress: () => promptToRenameServiceAccount(queryClient, accountQuery.data),
        },
      ]
    : [];
  return (
    <SecretsScreen
      route={getServiceAccountRoute(serviceAccountId)}
      header={<SettingsHeader title="App" actions={actions} />}
    >
      <QueryState query={accountQuery} skeleton={<IntegrationSkeleton />} notFoundTitle="This app was deleted">
        {(account) => (
          <>
            <EntityHeading
              image={<IntegrationTile kind="serviceAccount" size={64} />}
              title={account.name}
              subtitle={summarizeServiceAccount(account)}
            />
            <RoomsSection account={account} />
            <TokenSection account={account} />
            <ListSection>
              <ListRow
                icon={Trash}
                title="Delete app"
                destructive
                onPress={() => confirmAndDeleteServiceAccount(queryClient, account)}
              />
            </ListSection>
          </>
        )}
      </QueryState>
    </SecretsScreen>
  );
}

function TokenSection({ account }: { account: ServiceAccount }): ReactNode {
  const queryClient = useQueryClient();
  return (
    <ListSection title="Access">
      {account.tokenSuffix && (
        <ListRow
          icon={KeyRound}
          tone="warning"
          title="Current token"
          subtitle={maskSecret(account.tokenSuffix)}
          control={
            <TextButton
              label="Revoke"
              aria-label="Revoke token"
              color="danger"
              onPress={() => confirmAndRevokeToken(queryClient, account)}
            />
          }
        />
      )}
      <ListRow
        icon={RotateCw}
        tone="primary"
        title="Create a new token"
        chevron
        onPress={() => confirmAndIssueToken(queryClient, account)}
      />
    </ListSection>
  );
}
