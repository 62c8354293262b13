import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { showMemberPicker } from '../../../components/member-picker';
import { ListRow } from '../../../ui/list-row';
import { useUserNames } from '../definition/use-names';
import { RowMessage } from './row-message';

interface PeopleRowProps {
  title: string;
  userIds: string[];
  conjunction?: 'or' | 'and';
  error?: string;
  onChange: (userIds: string[]) => void;
}

export function PeopleRow({ title, userIds, conjunction, error, onChange }: PeopleRowProps): ReactNode {
  const formatUserNames = useUserNames();

  async function selectPeople(): Promise<void> {
    const note = 'In each room, only those who are in it count.';
    const selectedIds = await showMemberPicker({ title, confirmLabel: 'Choose', initialIds: userIds, note });
    if (selectedIds) onChange(selectedIds);
  }

  return (
    <ListRow
      icon={Users}
      title={title}
      value={formatUserNames(userIds, conjunction) || 'No one'}
      chevron
      onPress={selectPeople}
    >
      <RowMessage error={error} />
    </ListRow>
  );
}
