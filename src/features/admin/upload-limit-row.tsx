import { useQuery, useQueryClient } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { getWorkspaceQuery } from '../../api/workspace/workspace-queries';
import { updateWorkspace } from '../../api/workspace/workspace-requests';
import { runAction } from '../../components/run-action';
import { formatBytes, MEGABYTE } from '../../lib/format-bytes';
import { ListRow } from '../../ui/list-row';
import { showOptionSheet } from '../../ui/option-sheet';

const LIMIT_OPTIONS = [1, 5, 10, 25, 50, 100]
  .map((megabytes) => megabytes * MEGABYTE)
  .map((value) => ({ value, label: formatBytes(value) }));

export function UploadLimitRow(): ReactNode {
  const queryClient = useQueryClient();
  const currentLimit = useQuery(getWorkspaceQuery()).data?.maxUploadBytes;

  async function changeLimit(): Promise<void> {
    const maxUploadBytes = await showOptionSheet({
      title: 'Largest file',
      options: LIMIT_OPTIONS,
      selectedValue: currentLimit,
      footer: 'This applies to new uploads. Larger files that are already here stay.',
    });
    if (maxUploadBytes === undefined || maxUploadBytes === currentLimit) return;
    await runAction(() => updateWorkspace(queryClient, { maxUploadBytes }));
  }

  return (
    <ListRow
      icon={Upload}
      tone="success"
      title="Largest file"
      value={currentLimit === undefined ? undefined : formatBytes(currentLimit)}
      chevron
      onPress={changeLimit}
    />
  );
}
