import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatLastUse } from '../../../components/secrets/format-secret';
import { formatCount } from '../../../lib/format-count';
import type { ServiceAccount } from '../../../types/integrations';
import { ListRow } from '../../../ui/list-row';
import { getServiceAccountRoute } from '../integration-routes';
import { IntegrationTile } from '../integration-tile';

/** "2 rooms · used 4 minutes ago" */
export function summarizeServiceAccount({ roomIds, tokenSuffix, lastUsedAt }: ServiceAccount): string {
  return `${formatCount(roomIds.length, 'room')} · ${tokenSuffix ? formatLastUse(lastUsedAt) : 'token revoked'}`;
}

export function ServiceAccountRow({ account }: { account: ServiceAccount }): ReactNode {
  return (
    <ListRow
      leading={<IntegrationTile kind="serviceAccount" />}
      title={account.name}
      subtitle={summarizeServiceAccount(account)}
      chevron
      onPress={() => router.push(getServiceAccountRoute(account.id))}
    />
  );
}
