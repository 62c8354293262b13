import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getRetentionStatusQuery } from '../../../api/retention/retention-queries';
import { startRetentionRun } from '../../../api/retention/retention-requests';
import { runAction } from '../../../components/run-action';
import { TextButton } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { describeRun } from './describe-run';

const CONFIRMATION = {
  title: 'Run the cleanup now?',
  message: "Messages older than their room's period are deleted for everyone. This can't be undone.",
  confirmLabel: 'Run now',
};

export function LastRunRow(): ReactNode {
  const queryClient = useQueryClient();
  const { data: status, isLoading } = useQuery(getRetentionStatusQuery());
  const placeholder = isLoading ? 'Loading…' : "Can't be loaded right now";
  const description = status ? describeRun(status.lastRun) : placeholder;
  const startRun = () => runAction(() => startRetentionRun(queryClient), { confirmation: CONFIRMATION });

  return (
    <ListRow
      title="Last cleanup"
      subtitle={
        status?.lastRun?.status === 'failed' ? (
          <Text variant="subhead" color="danger">
            {description}
          </Text>
        ) : (
          description
        )
      }
      numberOfLines={3}
      control={<TextButton label="Run now" onPress={startRun} />}
    />
  );
}
