import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { applyProposal } from '../../../api/agents/run-requests';
import { ApiError } from '../../../api/api-error';
import { getTaskListsQuery } from '../../../api/tasks/task-queries';
import { showErrorToast } from '../../../components/show-error-toast';
import { toggleItem } from '../../../lib/toggle-item';
import type { Proposal } from '../../../types/agents';
import type { Message } from '../../../types/messages';
import { playSelectionHaptic } from '../../../ui/haptics';
import { showOptionSheet } from '../../../ui/option-sheet';

interface ProposalState {
  selectedIndexes: number[];
  /** The change that the last attempt could not apply. */
  outdatedIndex: number | undefined;
  listName: string;
  isApplying: boolean;
  toggleChange: (index: number) => void;
  /** Undefined if the room has one list. */
  pickList: (() => void) | undefined;
  applySelection: () => void;
}

export function useProposal(message: Message, proposal: Proposal): ProposalState {
  const queryClient = useQueryClient();
  const [excludedIndexes, setExcludedIndexes] = useState<number[]>([]);
  const [listId, setListId] = useState(proposal.listId);
  const lists = useQuery(getTaskListsQuery(message.roomId)).data ?? [];
  const list = lists.find(({ id }) => id === listId) ?? lists[0];
  const selectedIndexes = [...proposal.changes.keys()].filter((index) => !excludedIndexes.includes(index));
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => applyProposal(queryClient, message.id, { changeIndexes: selectedIndexes, listId: list?.id }),
    onError: showErrorToast,
  });

  function toggleChange(index: number): void {
    playSelectionHaptic();
    setExcludedIndexes((indexes) => toggleItem(indexes, index));
  }

  async function pickList(): Promise<void> {
    const options = lists.map(({ id, name }) => ({ value: id, label: name }));
    setListId((await showOptionSheet({ title: 'Add to list', options, selectedValue: list?.id })) ?? listId);
  }

  return {
    selectedIndexes,
    outdatedIndex: selectedIndexes.find((index) => error instanceof ApiError && error.field === `changes.${index}`),
    listName: list?.name ?? proposal.listName,
    isApplying: isPending,
    toggleChange,
    pickList: lists.length > 1 ? pickList : undefined,
    applySelection: mutate,
  };
}
