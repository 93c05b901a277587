import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import type { SearchResults } from '../../services/search';
import { formatIpa } from '../../text/labels';
import type { Topic } from '../../types/records';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { HighlightedText } from './HighlightedText';
import { MatchingTags } from './MatchingTags';

interface TopicResultProps {
  topic: Topic;
  results: SearchResults;
  onPress(): void;
}

export function TopicResult({
  topic,
  results: { foldedQuery, tags },
  onPress,
}: TopicResultProps): ReactElement {
  return (
    <Touchable
      label={`Topic ${topic.title}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <HighlightedText
          variant="row"
          text={topic.title}
          foldedQuery={foldedQuery}
        />
        <HighlightedText text={topic.text} foldedQuery={foldedQuery} />
        {!!topic.ipa && (
          <HighlightedText
            variant="ipaSmall"
            color="secondaryText"
            text={formatIpa(topic.ipa)}
            foldedQuery={foldedQuery}
          />
        )}
        <MatchingTags tags={tags} tagIds={topic.tagIds} />
      </View>
      <Icon glyph={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 2 },
});
