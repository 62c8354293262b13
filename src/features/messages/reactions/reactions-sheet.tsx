import type { ReactNode } from 'react';

import { useUser } from '../../../api/users/user-queries';
import { UserAvatar } from '../../../components/user-avatar';
import { showUserCard } from '../../../components/user-card';
import type { Message } from '../../../types/messages';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showSheet } from '../../../ui/show-sheet';
import { Text } from '../../../ui/text';

/** Lists each person who reacted to a message, with their emoji. Pressing one opens their card. */
export async function showReactionsSheet({ reactions }: Message): Promise<void> {
  const userIds = [...new Set(reactions.flatMap((reaction) => reaction.userIds))];
  const selectedUserId = await showSheet<string>({
    title: 'Reactions',
    renderContent: (selectUser) => (
      <ListSection>
        {userIds.map((userId) => (
          <UserReactionsRow key={userId} userId={userId} reactions={reactions} onPress={() => selectUser(userId)} />
        ))}
      </ListSection>
    ),
  });
  if (selectedUserId) await showUserCard(selectedUserId);
}

interface UserReactionsRowProps {
  /** An id that is not among the users belongs to a service account. */
  userId: string;
  reactions: Message['reactions'];
  onPress: () => void;
}

function UserReactionsRow({ userId, reactions, onPress }: UserReactionsRowProps): ReactNode {
  const user = useUser(userId);
  const emojis = reactions.filter((reaction) => reaction.userIds.includes(userId)).map((reaction) => reaction.emoji);

  return (
    <ListRow
      title={user?.displayName ?? 'An app'}
      leading={<UserAvatar userId={userId} size={32} />}
      trailing={
        <Text variant="title" style={{ flexShrink: 1 }}>
          {emojis.join(' ')}
        </Text>
      }
      onPress={user && onPress}
    />
  );
}
