import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getUsersQuery } from '../../../api/users/user-queries';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import { UserAvatar } from '../../../components/user-avatar';
import { matchesSearchText } from '../../../lib/match-search-text';
import { spacing } from '../../../theme/metrics';
import type { User } from '../../../types/users';
import { Badge } from '../../../ui/badge';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { useUserActions } from './use-user-actions';

export function UsersScreen(): ReactNode {
  const usersQuery = useQuery(getUsersQuery());
  const [searchText, setSearchText] = useState('');
  const inviteAction = { icon: UserPlus, label: 'Invite people', onPress: () => router.push('/admin/invite') };
  return (
    <Screen header={<SettingsHeader title="Users" actions={[inviteAction]} />}>
      <SearchField
        label="Search by name or email"
        placeholder="Name or email"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      <QueryState query={usersQuery} skeleton={<CardListSkeleton />}>
        {(users) => (
          <CardList
            items={users.filter((user) => matchesSearchText(searchText, [user.displayName, user.username, user.email]))}
            renderRow={(user) => <UserRow user={user} />}
            emptyState={
              <EmptyState
                icon={SearchX}
                tone="neutral"
                sideIcons={null}
                title="No matches"
                description="No one has that name or email."
                secondaryAction={{ label: 'Clear search', onPress: () => setSearchText('') }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function renderBadge({ active, claimed, role }: User): ReactNode {
  if (!active) return <Badge label="Deactivated" />;
  if (!claimed) return <Badge label="Not joined" tone="warning" />;
  return role === 'admin' && <Badge label="Admin" tone="primary" />;
}

function UserRow({ user }: { user: User }): ReactNode {
  const { showUserActions } = useUserActions(user);
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={<UserAvatar userId={user.id} />}
      title={user.displayName}
      subtitle={user.email}
      numberOfLines={1}
      trailing={renderBadge(user)}
      chevron={!isNarrow}
      onPress={showUserActions}
    />
  );
}

const styles = StyleSheet.create({ searchField: { marginHorizontal: spacing.page, marginVertical: spacing.xs } });
