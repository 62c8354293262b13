import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getChannelsQuery } from '../../../api/rooms/room-queries';
import { OfflineBanner } from '../../../components/offline-banner';
import { QueryState } from '../../../components/query-state';
import { matchesSearchText } from '../../../lib/match-search-text';
import { spacing } from '../../../theme/metrics';
import type { Channel } from '../../../types/rooms';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { RoomListSkeleton } from '../room-list-skeleton';
import { ChannelRow } from './channel-row';
import { RoomCardList } from './room-card-list';

const NEW_CHANNEL_ACTION = { label: 'New channel', icon: Plus, onPress: () => router.navigate('/rooms/new') };
const ARCHIVED_ROOMS_ACTION = {
  label: 'Archived rooms',
  icon: Archive,
  onPress: () => router.navigate('/rooms/archived'),
};

export function BrowseChannelsScreen(): ReactNode {
  const channelsQuery = useQuery(getChannelsQuery());
  const [searchText, setSearchText] = useState('');

  function renderChannels(channels: Channel[]): ReactNode {
    const matches = channels.filter(
      ({ archived, name, topic }) => !archived && matchesSearchText(searchText, [name, topic]),
    );
    if (matches.length > 0)
      return <RoomCardList rooms={matches} renderRow={(channel) => <ChannelRow channel={channel} />} />;
    if (!searchText) {
      return (
        <EmptyState
          icon={Hash}
          title="No channels yet"
          description="Everyone in the workspace can read and join a channel."
          action={NEW_CHANNEL_ACTION}
        />
      );
    }
    return (
      <EmptyState
        icon={Search}
        sideIcons={null}
        title="No matches"
        description="No channel has that in its name or topic."
        secondaryAction={{ label: 'Clear search', onPress: () => setSearchText('') }}
      />
    );
  }

  return (
    <Screen
      header={<Header leading="menu" title="Browse channels" actions={[ARCHIVED_ROOMS_ACTION, NEW_CHANNEL_ACTION]} />}
    >
      <OfflineBanner consequence="Joining needs a connection." />
      <SearchField label="Search channels" value={searchText} onChangeText={setSearchText} style={styles.search} />
      <QueryState query={channelsQuery} skeleton={<RoomListSkeleton />}>
        {renderChannels}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
