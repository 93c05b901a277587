import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useLibrary } from '../../hooks/useLibrary';
import type { ScreenProps } from '../../navigation/routes';
import { MIN_QUERY_LENGTH, searchLibrary } from '../../services/search';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ResultList } from './ResultList';
import { SearchHeader } from './SearchHeader';

export function SearchScreen({
  navigation,
}: ScreenProps<'Search'>): ReactElement {
  const topics = useLibrary(library => library.topics);
  const tags = useLibrary(library => library.tags);
  const [query, setQuery] = useState('');
  // The typed character renders before the results do.
  const deferredQuery = useDeferredValue(query);

  const content = useMemo(() => {
    const results = searchLibrary({ topics, tags }, deferredQuery);
    if (results?.groups.length) {
      return (
        // The key resets the scroll position and the expanded groups.
        <ResultList
          key={results.foldedQuery}
          results={results}
          onOpen={params => navigation.navigate('TopicDetail', params)}
        />
      );
    }
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.message}
      >
        {results ? (
          <EmptyState
            icon={SearchX}
            title="No results"
            message="Check the spelling, or try fewer words."
          />
        ) : (
          <EmptyState
            icon={Search}
            title="Search your library"
            message={`Type at least ${MIN_QUERY_LENGTH} characters of a title, text, IPA, tag, transcript or take name.`}
          />
        )}
      </ScrollView>
    );
  }, [topics, tags, deferredQuery, navigation]);

  return (
    <Screen>
      <SearchHeader
        query={query}
        onChange={setQuery}
        onBack={navigation.goBack}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {content}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  message: { flexGrow: 1 },
});
