import type { ReactNode } from 'react';

import { useUser } from '../../../api/users/user-queries';
import { UserAvatar } from '../../../components/user-avatar';
import type { Message } from '../../../types/messages';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showSheet } from '../../../ui/show-sheet';
import { Text } from '../../../ui/text';

/** Lists each person who reacted to a message, with their emoji. */
export function showReactionsSheet({ reactions }: Message): void {
  const userIds = [...new Set(reactions.flatMap((reaction) => reaction.userIds))];

  void showSheet({
    title: 'Reactions',
    renderContent: () => (
      <ListSection>
        {userIds.map((userId) => (
          <UserReactionsRow key={userId} userId={userId} reactions={reactions} />
        ))}
      </ListSection>
    ),
  });
}

function UserReactionsRow({ userId, reactions }: { userId: string; reactions: Message['reactions'] }): ReactNode {
  const user = useUser(userId);
  const emojis = reactions.filter((reaction) => reaction.userIds.includes(userId)).map((reaction) => reaction.emoji);

  return (
    <ListRow
      title={user?.displayName ?? 'Someone'}
      leading={<UserAvatar userId={userId} size={32} />}
      trailing={
        <Text variant="title" style={{ flexShrink: 1 }}>
          {emojis.join(' ')}
        </Text>
      }
    />
  );
}
