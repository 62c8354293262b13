import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/metrics';
import type { Proposal } from '../../../types/agents';
import type { Message } from '../../../types/messages';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { ChangeList, ChangeRow } from './change-list';
import { formatApplyLabel, isTaskCreation } from './proposal-labels';
import { useProposal } from './use-proposal';

/** Lets the requester choose among an agent's proposed task changes and apply them. */
export function ProposalChecklist({ message, proposal }: { message: Message; proposal: Proposal }): ReactNode {
  const styles = useStyles();
  const { selectedIndexes, outdatedIndex, listName, isApplying, toggleChange, pickList, applySelection } = useProposal(
    message,
    proposal,
  );
  const selectedChanges = proposal.changes.filter((_change, index) => selectedIndexes.includes(index));

  return (
    <>
      <ChangeList>
        {proposal.changes.map((change, index) => {
          const isSelected = selectedIndexes.includes(index);
          return (
            <ChangeRow
              key={index}
              change={change}
              role="checkbox"
              aria-checked={isSelected}
              leading={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={22}
                  color={isSelected ? 'primary' : 'textTertiary'}
                />
              }
              onPress={() => toggleChange(index)}
            >
              {index === outdatedIndex && (
                <Text variant="subhead" color="danger">
                  No longer possible
                </Text>
              )}
            </ChangeRow>
          );
        })}
      </ChangeList>
      <View style={styles.actions}>
        <Button
          label={formatApplyLabel(selectedChanges, listName)}
          variant="tonal"
          size="small"
          disabled={selectedChanges.length === 0}
          loading={isApplying}
          onPress={applySelection}
          style={styles.applyButton}
        />
        {pickList && selectedChanges.some(isTaskCreation) && (
          <IconButton
            icon={ChevronDown}
            label="Choose a list"
            color="primary"
            onPress={pickList}
            style={styles.listButton}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  applyButton: { flex: 1 },
  listButton: { borderRadius: radii.capsule, backgroundColor: colors.primaryContainer },
}));
