import { useState, type ReactNode } from 'react';

import { matchesSearchText } from '../../lib/match-search-text';
import type { Room } from '../../types/rooms';
import { TextButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { SearchField } from '../../ui/search-field';
import { SelectableRow } from '../../ui/selectable-row';
import { RoomIcon } from '../room-icon';

// Few enough that a sheet's Done button is on screen.
const INITIAL_ROW_COUNT = 6;
const ADDITIONAL_ROW_COUNT = 20;

interface RoomPickerProps {
  rooms: Room[];
  role: 'radio' | 'checkbox';
  selectedIds: string[];
  onSelect: (room: Room) => void;
}

/** A searchable list of rooms. It renders several siblings, for a parent that sets the gap. */
export function RoomPicker({ rooms, role, selectedIds, onSelect }: RoomPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The rooms that were selected at first lead the list, so that a row does not move when it is pressed.
  const [leadingIds] = useState(selectedIds);
  const getSortKey = (room: Room) => `${leadingIds.includes(room.id) ? 0 : 1} ${room.name}`;
  const matches = rooms
    .filter((room) => matchesSearchText(searchText, [room.name ?? '']))
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));

  return (
    <>
      {rooms.length > INITIAL_ROW_COUNT && (
        <SearchField label="Search rooms" value={searchText} onChangeText={setSearchText} />
      )}
      <ListSection>
        {matches.slice(0, rowCount).map((room) => (
          <SelectableRow
            key={room.id}
            role={role}
            title={room.name ?? ''}
            leading={<RoomIcon room={room} size={30} />}
            selected={selectedIds.includes(room.id)}
            onPress={() => onSelect(room)}
          />
        ))}
        {matches.length === 0 && (
          <ListRow title={searchText ? 'No room matches that name' : "There's no room to choose"} />
        )}
      </ListSection>
      {matches.length > rowCount && (
        <TextButton label="Show more rooms" onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)} />
      )}
    </>
  );
}
