import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { showMemberPicker } from '../../../components/member-picker';
import { UserAvatar } from '../../../components/user-avatar';
import { formatCount } from '../../../lib/format-count';
import { useCurrentUserId } from '../../../store/session-store';
import { AvatarStack } from '../../../ui/avatar';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import type { NewRoomValues } from './room-form-schemas';

const MAX_AVATAR_COUNT = 3;

export function MembersField(): ReactNode {
  const { field } = useController<NewRoomValues, 'memberIds'>({ name: 'memberIds' });
  const currentUserId = useCurrentUserId();

  async function pickMembers(): Promise<void> {
    const memberIds = await showMemberPicker({
      title: 'Add people',
      confirmLabel: 'Done',
      initialIds: field.value,
      excludedIds: [currentUserId],
    });
    if (memberIds) field.onChange(memberIds);
  }

  return (
    <ListSection title="Members">
      <ListRow
        icon={UserPlus}
        title="Add people"
        subtitle={field.value.length > 0 && `${formatCount(field.value.length, 'person', 'people')} chosen`}
        trailing={
          <AvatarStack>
            {field.value.slice(0, MAX_AVATAR_COUNT).map((userId) => (
              <UserAvatar key={userId} userId={userId} size={26} />
            ))}
          </AvatarStack>
        }
        chevron
        onPress={pickMembers}
      />
    </ListSection>
  );
}
