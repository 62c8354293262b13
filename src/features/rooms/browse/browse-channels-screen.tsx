import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getChannelsQuery } from '../../../api/rooms/room-queries';
import { OfflineBanner } from '../../../components/offline-banner';
import { QueryState } from '../../../components/query-state';
import { matchesSearchText } from '../../../lib/match-search-text';
import { spacing } from '../../../theme/metrics';
import type { Channel } from '../../../types/rooms';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { ChannelRow } from './channel-row';

const MIN_FULL_TITLE_WIDTH = 340;
const NEW_CHANNEL_ACTION = { label: 'New channel', icon: Plus, onPress: () => router.navigate('/rooms/new') };
const ARCHIVED_ROOMS_ACTION = {
  label: 'Archived rooms',
  icon: Archive,
  onPress: () => router.navigate('/rooms/archived'),
};

export function BrowseChannelsScreen(): ReactNode {
  const channelsQuery = useQuery(getChannelsQuery());
  const title = useHasLargeText(MIN_FULL_TITLE_WIDTH) ? 'Channels' : 'Browse channels';
  const [searchText, setSearchText] = useState('');

  const isMatch = ({ archived, name, topic }: Channel) => !archived && matchesSearchText(searchText, [name, topic]);
  const emptyState = searchText ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      sideIcons={null}
      title="No matches"
      description="No channel has that in its name or topic."
      secondaryAction={{ label: 'Clear search', onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      icon={Hash}
      title="No channels yet"
      description="Everyone in the workspace can read and join a channel."
      action={NEW_CHANNEL_ACTION}
    />
  );

  return (
    <Screen header={<Header leading="menu" title={title} actions={[ARCHIVED_ROOMS_ACTION, NEW_CHANNEL_ACTION]} />}>
      <OfflineBanner consequence="Joining needs a connection." />
      <SearchField label="Search channels" value={searchText} onChangeText={setSearchText} style={styles.search} />
      <QueryState query={channelsQuery} skeleton={<CardListSkeleton />}>
        {(channels) => (
          <CardList
            items={channels.filter(isMatch)}
            renderRow={(channel) => <ChannelRow channel={channel} />}
            emptyState={emptyState}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
