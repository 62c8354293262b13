import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { getUsersQuery } from '../../../api/users/user-queries';
import { showMemberPicker } from '../../../components/member-picker';
import { UserAvatar } from '../../../components/user-avatar';
import { formatCount } from '../../../lib/format-count';
import { TextButton } from '../../../ui/button';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';

interface TeamMembersSectionProps {
  memberIds: string[];
  onChange: (memberIds: string[]) => void;
}

export function TeamMembersSection({ memberIds, onChange }: TeamMembersSectionProps): ReactNode {
  const { data: users = [] } = useQuery(getUsersQuery());
  const members = users.filter((user) => memberIds.includes(user.id));

  async function addMembers(): Promise<void> {
    const addedIds = await showMemberPicker({ title: 'Add to team', confirmLabel: 'Add', excludedIds: memberIds });
    if (addedIds) onChange([...memberIds, ...addedIds]);
  }

  return (
    <ListSection title={memberIds.length > 0 ? formatCount(memberIds.length, 'member') : 'Members'}>
      <ListRow leading={<IconTile icon={UserPlus} size={36} />} title="Add people" onPress={addMembers} />
      {members.map(({ id, displayName, username }) => (
        <ListRow
          key={id}
          leading={<UserAvatar userId={id} size={36} />}
          title={displayName}
          subtitle={`@${username}`}
          control={
            <TextButton
              label="Remove"
              aria-label={`Remove ${displayName}`}
              onPress={() => onChange(memberIds.filter((memberId) => memberId !== id))}
            />
          }
        />
      ))}
    </ListSection>
  );
}
