import { useQuery } from '@tanstack/react-query';
import Blocks from 'lucide-react-native/icons/blocks';
import type { ReactNode } from 'react';

import { getRoomServiceAccountsQuery } from '../../../api/service-accounts/service-account-queries';
import { useUser } from '../../../api/users/user-queries';
import { UserAvatar } from '../../../components/user-avatar';
import { showUserCard } from '../../../components/user-card';
import type { Message } from '../../../types/messages';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showSheet } from '../../../ui/show-sheet';
import { Text } from '../../../ui/text';

/** Lists each person and app that reacted to a message, with their emoji. Pressing a person opens their card. */
export async function showReactionsSheet(message: Message): Promise<void> {
  const userIds = [...new Set(message.reactions.flatMap((reaction) => reaction.userIds))];
  const selectedUserId = await showSheet<string>({
    title: 'Reactions',
    renderContent: (selectUser) => (
      <ListSection>
        {userIds.map((userId) => (
          <ReactionsRow key={userId} userId={userId} message={message} onPress={() => selectUser(userId)} />
        ))}
      </ListSection>
    ),
  });
  if (selectedUserId) await showUserCard(selectedUserId);
}

interface ReactionsRowProps {
  /** An id that is not among the users belongs to a service account. */
  userId: string;
  message: Message;
  onPress: () => void;
}

function ReactionsRow({ userId, message: { roomId, reactions }, onPress }: ReactionsRowProps): ReactNode {
  const user = useUser(userId);
  const { data: serviceAccounts } = useQuery({ ...getRoomServiceAccountsQuery(roomId), enabled: !user });
  const serviceAccount = serviceAccounts?.find(({ id }) => id === userId);
  const emojis = reactions.filter((reaction) => reaction.userIds.includes(userId)).map((reaction) => reaction.emoji);

  return (
    <ListRow
      title={user?.displayName ?? serviceAccount?.name ?? 'An app'}
      subtitle={serviceAccount && 'App'}
      numberOfLines={1}
      leading={user ? <UserAvatar userId={userId} size={32} /> : <IconTile icon={Blocks} tone="pink" size={32} />}
      trailing={
        <Text variant="title" style={{ flexShrink: 1 }}>
          {emojis.join(' ')}
        </Text>
      }
      onPress={user && onPress}
    />
  );
}
