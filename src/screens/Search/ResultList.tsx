import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../design/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../design/tokens';
import type { RootStackParams } from '../../navigation/routes';
import { locateItem, type SearchResults } from '../../services/search';
import { formatCount } from '../../text/labels';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { Touchable } from '../../ui/Touchable';
import { ItemResult } from './ItemResult';
import { listResultRows, type ResultRow } from './resultRows';
import { TopicResult } from './TopicResult';

/** In screen heights. Each keystroke mounts the rows again, so few are kept off screen. */
const WINDOW_SIZE = 5;

interface ResultListProps {
  results: SearchResults;
  onOpen(params: RootStackParams['TopicDetail']): void;
}

export function ResultList({ results, onOpen }: ResultListProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [expandedTopicIds, setExpandedTopicIds] = useState<string[]>([]);
  const rows = useMemo(
    () => listResultRows(results.groups, expandedTopicIds),
    [results, expandedTopicIds],
  );

  function renderContent(row: ResultRow): ReactElement {
    const { topic } = row.topicData;
    switch (row.kind) {
      case 'topic':
        return (
          <TopicResult
            topic={topic}
            results={results}
            onPress={() => onOpen({ topicId: topic.id })}
          />
        );
      case 'item': {
        const location = locateItem(row.topicData, row.item);
        return (
          <ItemResult
            item={row.item}
            tab={location.tab}
            results={results}
            onPress={() => onOpen({ topicId: topic.id, ...location })}
          />
        );
      }
      case 'more': {
        const text = `Show ${formatCount(row.hiddenCount, 'more result')}`;
        return (
          <Touchable
            label={`${text} in ${topic.title}`}
            onPress={() => setExpandedTopicIds(ids => [...ids, topic.id])}
            style={styles.more}
          >
            <AppText variant="label" isCentered>
              {text}
            </AppText>
          </Touchable>
        );
      }
    }
  }

  return (
    <FlatList
      data={rows}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.list,
        { paddingBottom: bottom + spacing.md },
      ]}
      ListHeaderComponent={
        <AppText
          variant="small"
          color="secondaryText"
          accessibilityLiveRegion="polite"
          style={styles.summary}
        >
          Found in {formatCount(results.groups.length, 'topic')}
        </AppText>
      }
      renderItem={({ item: row }) => (
        <View
          style={[
            styles.row,
            row.kind === 'topic' && styles.firstRow,
            row.isLastInGroup && styles.lastRow,
          ]}
        >
          {renderContent(row)}
          {!row.isLastInGroup && <Divider />}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { paddingHorizontal: spacing.page },
  summary: { paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  more: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
