import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Quote from 'lucide-react-native/icons/quote';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { useScrollContentStyle } from '../../ui/screen';
import { showUndoToast } from '../../ui/toast';
import { useRecentSearchesStore } from './recent-searches-store';

const PHRASE_HINT = 'Put words in quotes to find an exact phrase.';

/** What Search shows before anything is typed. */
export function SearchStart({ onSelectQuery }: { onSelectQuery: (query: string) => void }): ReactNode {
  const contentStyle = useScrollContentStyle();
  const queries = useRecentSearchesStore((state) => state.queries);

  function clearRecentSearches(): void {
    useRecentSearchesStore.setState({ queries: [] });
    showUndoToast('Recent searches cleared', () => useRecentSearchesStore.setState({ queries }));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {queries.length === 0 ? (
        <EmptyState
          icon={Search}
          sideIcons={[MessageCircle, Quote]}
          title="What are you looking for?"
          description={`Type a word or two. ${PHRASE_HINT}`}
        />
      ) : (
        <ListSection
          title="Recent"
          action={{ label: 'Clear', 'aria-label': 'Clear recent searches', onPress: clearRecentSearches }}
          footer={PHRASE_HINT}
        >
          {queries.map((query) => (
            <ListRow
              key={query}
              icon={Clock}
              tone="neutral"
              title={query}
              numberOfLines={1}
              onPress={() => onSelectQuery(query)}
            />
          ))}
        </ListSection>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
