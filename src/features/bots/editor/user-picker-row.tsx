import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { showMemberPicker } from '../../../components/member-picker';
import { useUserNames } from '../../../components/use-user-names';
import { formatNames } from '../../../lib/format-names';
import { ListRow } from '../../../ui/list-row';
import { RowMessage } from './row-message';

interface UserPickerRowProps {
  title: string;
  userIds: string[];
  conjunction?: 'or' | 'and';
  error?: string;
  onChange: (userIds: string[]) => void;
}

export function UserPickerRow({ title, userIds, conjunction = 'or', error, onChange }: UserPickerRowProps): ReactNode {
  const getUserName = useUserNames();

  async function pickUsers(): Promise<void> {
    const note = 'In each room, only those who are in it count.';
    const selectedIds = await showMemberPicker({ title, confirmLabel: 'Choose', initialIds: userIds, note });
    if (selectedIds) onChange(selectedIds);
  }

  return (
    <ListRow
      icon={Users}
      title={title}
      value={formatNames(userIds.map(getUserName), conjunction) || 'No one'}
      chevron
      onPress={pickUsers}
    >
      <RowMessage error={error} />
    </ListRow>
  );
}
