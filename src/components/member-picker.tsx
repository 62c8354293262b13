import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { getUsersQuery } from '../api/users/user-queries';
import { matchesSearchText } from '../lib/match-search-text';
import { toggleItem } from '../lib/toggle-item';
import type { User } from '../types/users';
import { Button, TextButton } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { Footnote } from '../ui/footnote';
import { ListRow } from '../ui/list-row';
import { ListSection } from '../ui/list-section';
import { SearchField } from '../ui/search-field';
import { SelectableRow } from '../ui/selectable-row';
import { showSheet } from '../ui/show-sheet';
import { QueryState } from './query-state';
import { UserAvatar } from './user-avatar';

// Few enough that a sheet's confirm button is on screen.
const INITIAL_ROW_COUNT = 6;
const ADDITIONAL_ROW_COUNT = 20;

interface CandidateFilter {
  /** Offers only these users. By default every active user is offered. */
  candidateIds?: string[];
  excludedIds?: string[];
}

interface MemberPickerProps extends CandidateFilter {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A searchable list for choosing people. It renders several siblings, for a parent that sets the gap. */
export function MemberPicker({ candidateIds, excludedIds, ...selectionProps }: MemberPickerProps): ReactNode {
  const usersQuery = useQuery(getUsersQuery());
  const isCandidate = ({ id, active }: User) =>
    selectionProps.selectedIds.includes(id) ||
    (active && (candidateIds?.includes(id) ?? true) && !excludedIds?.includes(id));

  return (
    <QueryState query={usersQuery}>
      {(users) => <CandidateList candidates={users.filter(isCandidate)} {...selectionProps} />}
    </QueryState>
  );
}

function CandidateList({ candidates, selectedIds, onChange }: MemberPickerProps & { candidates: User[] }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const selectedUsers = candidates.filter((user) => selectedIds.includes(user.id));
  const matches = candidates.filter((user) => matchesSearchText(searchText, [user.displayName, user.username]));

  return (
    <>
      <SearchField label="Search people" value={searchText} onChangeText={setSearchText} />
      <ListSection>
        {matches.slice(0, rowCount).map((user) => (
          <SelectableRow
            key={user.id}
            role="checkbox"
            title={user.displayName}
            subtitle={`@${user.username}`}
            numberOfLines={1}
            leading={<UserAvatar userId={user.id} size={36} />}
            selected={selectedIds.includes(user.id)}
            onPress={() => onChange(toggleItem(selectedIds, user.id))}
          />
        ))}
        {matches.length === 0 && (
          <ListRow title={searchText ? 'No one matches that name' : "There's no one else to choose"} />
        )}
      </ListSection>
      {matches.length > rowCount && (
        <TextButton label="Show more people" onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)} />
      )}
      {selectedUsers.length > 0 && (
        <ChipGroup>
          {selectedUsers.map((user) => (
            <Chip
              key={user.id}
              selected
              label={user.displayName}
              aria-label={`Remove ${user.displayName}`}
              trailingIcon={X}
              onPress={() => onChange(toggleItem(selectedIds, user.id))}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

interface MemberSheetOptions extends CandidateFilter {
  title: string;
  confirmLabel: string;
  initialIds?: string[];
  /** A consequence to read before confirming. */
  note?: string;
}

/** Opens a MemberPicker in a sheet. Resolves with the chosen user ids, or undefined if the user dismissed it. */
export function showMemberPicker(options: MemberSheetOptions): Promise<string[] | undefined> {
  return showSheet({ title: options.title, renderContent: (close) => <MemberSheet {...options} onConfirm={close} /> });
}

function MemberSheet({
  confirmLabel,
  initialIds = [],
  note,
  candidateIds,
  excludedIds,
  onConfirm,
}: MemberSheetOptions & { onConfirm: (selectedIds: string[]) => void }): ReactNode {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return (
    <>
      <MemberPicker
        candidateIds={candidateIds}
        excludedIds={excludedIds}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      {note ? <Footnote text={note} /> : null}
      <Button
        label={confirmLabel}
        disabled={selectedIds.length === 0 && initialIds.length === 0}
        onPress={() => onConfirm(selectedIds)}
      />
    </>
  );
}
