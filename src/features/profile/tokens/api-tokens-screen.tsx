import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Code from 'lucide-react-native/icons/code';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { getApiTokensQuery } from '../../../api/api-tokens/api-token-queries';
import { revokeApiToken } from '../../../api/api-tokens/api-token-requests';
import { QueryState } from '../../../components/query-state';
import { runAction } from '../../../components/run-action';
import { formatLastUse, maskSecret } from '../../../components/secrets/format-secret';
import { SecretsScreen } from '../../../components/secrets/secrets-screen';
import { SettingsHeader } from '../../../components/settings-header';
import { useServerStore } from '../../../store/server-store';
import type { ApiToken } from '../../../types/integrations';
import { TextButton } from '../../../ui/button';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { ListSkeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { TOKEN_SCOPES, TOKENS_ROUTE } from './token-scopes';

const NEW_TOKEN_ACTION = { icon: Plus, label: 'New token', onPress: () => router.push(`${TOKENS_ROUTE}/new`) };

export function ApiTokensScreen(): ReactNode {
  const tokensQuery = useQuery(getApiTokensQuery());
  return (
    <SecretsScreen
      route={TOKENS_ROUTE}
      header={<SettingsHeader title="Personal tokens" actions={[NEW_TOKEN_ACTION]} />}
    >
      <QueryState query={tokensQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(apiTokens) =>
          apiTokens.length > 0 ? (
            <>
              <ListSection footer="Anyone who has a token can act as you. Revoke the ones you no longer use.">
                {apiTokens.map((apiToken) => (
                  <ApiTokenRow key={apiToken.id} apiToken={apiToken} />
                ))}
              </ListSection>
              <McpSection />
            </>
          ) : (
            <EmptyState
              icon={KeyRound}
              sideIcons={[Code, Sparkles]}
              title="No tokens yet"
              description="A token lets your own script or AI tool search, post and work on tasks as you."
              action={{ ...NEW_TOKEN_ACTION, label: 'Create a token' }}
            />
          )
        }
      </QueryState>
    </SecretsScreen>
  );
}

function ApiTokenRow({ apiToken: { id, name, scope, tokenSuffix, lastUsedAt } }: { apiToken: ApiToken }): ReactNode {
  const queryClient = useQueryClient();
  const { title, icon, tone } = TOKEN_SCOPES[scope];

  function confirmAndRevokeToken(): void {
    void runAction(() => revokeApiToken(queryClient, id), {
      confirmation: {
        title: `Revoke “${name}”?`,
        message: 'Whatever uses this token stops working at once.',
        confirmLabel: 'Revoke',
      },
      successMessage: 'Token revoked',
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={name}
      subtitle={title}
      control={
        <TextButton label="Revoke" aria-label={`Revoke ${name}`} color="danger" onPress={confirmAndRevokeToken} />
      }
    >
      <Text variant="caption" color="textTertiary">
        {`${maskSecret(tokenSuffix)} · ${formatLastUse(lastUsedAt)}`}
      </Text>
    </ListRow>
  );
}

function McpSection(): ReactNode {
  const mcpUrl = useServerStore(({ server }) => `${server?.url}/mcp`);
  return (
    <ListSection
      title="Connect an AI tool"
      footer="Add this MCP server in your tool, with a token as its Bearer token."
    >
      <ListRow
        leading={<IconTile icon={Sparkles} />}
        title="MCP address"
        subtitle={mcpUrl}
        control={
          <TextButton
            label="Copy"
            aria-label="Copy MCP address"
            onPress={() => copyToClipboard(mcpUrl, 'Address copied')}
          />
        }
      />
    </ListSection>
  );
}
