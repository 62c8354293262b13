import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { getWorkspaceQuery } from '../../api/workspace/workspace-queries';
import { updateWorkspace } from '../../api/workspace/workspace-requests';
import { showErrorToast } from '../../components/show-error-toast';
import { SwitchRow } from '../../ui/switch';

export function PushPreviewsRow(): ReactNode {
  const queryClient = useQueryClient();
  const { data: workspace } = useQuery(getWorkspaceQuery());
  const updateMutation = useMutation({
    mutationFn: (pushPreviews: boolean) => updateWorkspace(queryClient, { pushPreviews }),
    onError: showErrorToast,
  });
  const hasPreviews = updateMutation.isPending ? updateMutation.variables : Boolean(workspace?.pushPreviews);
  return (
    <SwitchRow
      icon={Bell}
      tone="warning"
      title="Previews in notifications"
      subtitle="Sender and text, in emails too"
      disabled={!workspace}
      value={hasPreviews}
      onValueChange={(value) => updateMutation.mutate(value)}
    />
  );
}
