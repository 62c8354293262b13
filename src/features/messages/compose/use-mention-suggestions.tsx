import { useQuery } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { getRoomMembersQuery } from '../../../api/rooms/room-queries';
import { getUsersQuery } from '../../../api/users/user-queries';
import type { Suggestion } from '../../../components/composer/suggestion-list';
import { UserAvatar } from '../../../components/user-avatar';
import { matchesSearchText } from '../../../lib/match-search-text';
import { useCurrentUserId } from '../../../store/session-store';
import type { Room } from '../../../types/rooms';
import type { User } from '../../../types/users';
import { IconTile } from '../../../ui/icon-tile';

const MAX_USER_COUNT = 12;
const AVATAR_SIZE = 28;

const ALL_SUGGESTION: Suggestion = {
  completion: '@all',
  title: '@all',
  description: 'Everyone in this room',
  leading: <IconTile icon={Megaphone} size={AVATAR_SIZE} />,
};

/** Returns a function that completes `@name`: room members first, and among them usernames that start with it. */
export function useMentionSuggestions(room: Room): (word: string) => Suggestion[] {
  const currentUserId = useCurrentUserId();
  const { data: users = [] } = useQuery(getUsersQuery());
  const { data: members } = useQuery(getRoomMembersQuery(room.id));

  return (word) => {
    if (!word.startsWith('@')) return [];
    const memberIds = members && new Set(members.map((member) => member.userId));
    const isMember = (user: User) => memberIds?.has(user.id) ?? true;
    const startsWithWord = (username: string) => `@${username}`.toLowerCase().startsWith(word.toLowerCase());
    const getRank = (user: User) => (isMember(user) ? 0 : 2) + (startsWithWord(user.username) ? 0 : 1);

    const suggestions = users
      .filter(
        (user) =>
          user.active && user.id !== currentUserId && matchesSearchText(word, [user.displayName, user.username]),
      )
      .sort((first, second) => getRank(first) - getRank(second))
      .slice(0, MAX_USER_COUNT)
      .map((user) => ({
        completion: `@${user.username}`,
        title: user.displayName,
        description: isMember(user) ? `@${user.username}` : 'Not in this room',
        leading: <UserAvatar userId={user.id} size={AVATAR_SIZE} />,
      }));
    return startsWithWord('all') ? [...suggestions, ALL_SUGGESTION] : suggestions;
  };
}
