import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import type { Proposal } from '../../../types/agents';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { ChangeList, ChangeRow } from './change-list';
import { formatAppliedLabel } from './proposal-labels';

/** A proposal that the user cannot apply: what came of it, or whom it waits for. */
export function ProposalSummary({ proposal, requesterName }: { proposal: Proposal; requesterName: string }): ReactNode {
  const { changes, appliedIndexes, appliedAt, listName } = proposal;
  if (!appliedAt) {
    return (
      <>
        <Text variant="label" color="textTertiary">{`Suggested to ${requesterName}`}</Text>
        <ChangeList>
          {changes.map((change, index) => (
            <ChangeRow
              key={index}
              change={change}
              leading={<Icon icon={CircleDashed} size={22} color="textTertiary" />}
            />
          ))}
        </ChangeList>
      </>
    );
  }

  const appliedChanges = changes.filter((_change, index) => appliedIndexes.includes(index));
  return (
    <>
      <Text variant="label" color="success">
        {formatAppliedLabel(appliedChanges, listName)}
      </Text>
      <ChangeList>
        {appliedChanges.map((change, index) => (
          <ChangeRow
            key={index}
            change={change}
            leading={<Icon icon={Check} size={22} color="success" />}
            chevron
            onPress={() => router.navigate(`/tasks/${change.taskId}`)}
          />
        ))}
      </ChangeList>
    </>
  );
}
