import type { QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getErrorMessage } from '../../../api/error-messages';
import {
  createServiceAccount,
  deleteServiceAccount,
  issueServiceAccountToken,
  renameServiceAccount,
  revokeServiceAccountToken,
} from '../../../api/service-accounts/service-account-requests';
import { runAction } from '../../../components/run-action';
import { discardSecrets, revealSecrets } from '../../../components/secrets/revealed-secrets';
import { nameSchema } from '../../../lib/account-schemas';
import type { IssuedServiceAccount, ServiceAccount } from '../../../types/integrations';
import { navigateBack } from '../../../ui/navigate-back';
import { showPromptDialog } from '../../../ui/prompt-dialog';
import { getServiceAccountRoute } from '../integration-routes';

const NAME_PROMPT = {
  field: { label: 'App name', hint: 'Its messages are posted under this name' },
  schema: nameSchema,
};

function revealToken({ id, token }: IssuedServiceAccount): void {
  revealSecrets(getServiceAccountRoute(id), [{ label: 'Token', value: token }]);
}

export async function promptToCreateServiceAccount(queryClient: QueryClient): Promise<void> {
  async function createAndOpenAccount(name: string): Promise<void> {
    const account = await createServiceAccount(queryClient, name);
    revealToken(account);
    router.push(getServiceAccountRoute(account.id));
  }
  await showPromptDialog({
    ...NAME_PROMPT,
    title: 'New app',
    confirmLabel: 'Create',
    submission: { submit: createAndOpenAccount, getErrorMessage },
  });
}

export async function promptToRenameServiceAccount(queryClient: QueryClient, account: ServiceAccount): Promise<void> {
  await showPromptDialog({
    ...NAME_PROMPT,
    title: 'Rename app',
    confirmLabel: 'Rename',
    initialValue: account.name,
    submission: { submit: (name) => renameServiceAccount(queryClient, account.id, name), getErrorMessage },
  });
}

export async function confirmAndIssueToken(queryClient: QueryClient, { id, name }: ServiceAccount): Promise<void> {
  await runAction(async () => revealToken(await issueServiceAccountToken(queryClient, id)), {
    confirmation: {
      title: `Create a new token for “${name}”?`,
      message:
        "Any earlier token stops working. The app leaves the private rooms you don't own, until their owners add it again.",
      confirmLabel: 'Create',
    },
  });
}

export async function confirmAndRevokeToken(queryClient: QueryClient, { id, name }: ServiceAccount): Promise<void> {
  const isRevoked = await runAction(() => revokeServiceAccountToken(queryClient, id), {
    confirmation: {
      title: `Revoke the token of “${name}”?`,
      message: 'The app stops working until you create a new token.',
      confirmLabel: 'Revoke',
    },
    successMessage: 'Token revoked',
  });
  if (isRevoked) discardSecrets(getServiceAccountRoute(id));
}

export async function confirmAndDeleteServiceAccount(
  queryClient: QueryClient,
  { id, name }: ServiceAccount,
): Promise<void> {
  const isDeleted = await runAction(() => deleteServiceAccount(queryClient, id), {
    confirmation: {
      title: `Delete “${name}”?`,
      message: 'Its token stops working. Its messages, tasks and files stay.',
      confirmLabel: 'Delete',
    },
    successMessage: 'App deleted',
  });
  if (isDeleted) navigateBack();
}
