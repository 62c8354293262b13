import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { OfflineBanner } from '../../components/offline-banner';
import { spacing } from '../../theme/metrics';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { FilterRow } from './filters/filter-row';
import type { SearchFilters } from './search-filters';
import { SearchStart } from './search-start';
import { SEARCH_TABS } from './search-tabs';
import { useSearchInput } from './use-search-input';

const MAX_QUERY_LENGTH = 200;

export function SearchScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const { text, query, changeText, submitText } = useSearchInput();
  const [filters, setFilters] = useState<SearchFilters>({ roomId });
  const [tabValue, setTabValue] = useState<string>();
  const tab = SEARCH_TABS.find(({ value }) => value === tabValue) ?? SEARCH_TABS[0];
  const hasFilters = tab.filterNames.some((name) => filters[name] !== undefined);

  function repeatSearch(recentQuery: string): void {
    Keyboard.dismiss();
    submitText(recentQuery);
  }

  const header = (
    <Header>
      <SearchField
        label="Search"
        autoFocus
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
    </Header>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={header}>
        <OfflineBanner consequence="Search needs a connection." />
        <SegmentedControl segments={SEARCH_TABS} value={tab.value} onChange={setTabValue} style={styles.tabs} />
        <FilterRow filterNames={tab.filterNames} filters={filters} onChange={setFilters} />
        {query === '' ? (
          <SearchStart onSelectQuery={repeatSearch} />
        ) : (
          <tab.Results query={query} filters={filters} onClearFilters={hasFilters ? () => setFilters({}) : undefined} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  tabs: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
