import { useQueryClient } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import ServerIcon from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/error-messages';
import { updateWorkspace } from '../../api/workspace/workspace-requests';
import { nameSchema } from '../../lib/account-schemas';
import { formatServerUrl } from '../../lib/server-address';
import type { Workspace } from '../../types/users';
import { TextButton } from '../../ui/button';
import { copyToClipboard } from '../../ui/copy-to-clipboard';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { showPromptDialog } from '../../ui/prompt-dialog';

export function WorkspaceSection({ workspace }: { workspace: Workspace }): ReactNode {
  const queryClient = useQueryClient();

  function renameWorkspace(): void {
    void showPromptDialog({
      title: 'Rename workspace',
      confirmLabel: 'Rename',
      field: { label: 'Workspace name', hint: 'Shown on the sign-in screen and in emails' },
      initialValue: workspace.name,
      schema: nameSchema,
      submission: { submit: (name) => updateWorkspace(queryClient, { name }), getErrorMessage },
    });
  }

  return (
    <ListSection title="Workspace">
      <ListRow icon={Building} tone="primary" title="Name" value={workspace.name} chevron onPress={renameWorkspace} />
      <ListRow
        icon={ServerIcon}
        tone="info"
        title="Server address"
        subtitle={formatServerUrl(workspace.serverUrl)}
        control={
          <TextButton
            label="Copy"
            aria-label="Copy server address"
            onPress={() => copyToClipboard(workspace.serverUrl, 'Address copied')}
          />
        }
      />
    </ListSection>
  );
}
