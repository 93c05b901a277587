import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TagChips } from '../../components/TagChips';
import { spacing } from '../../design/tokens';
import { findById } from '../../storage/queries';
import type { Tag } from '../../types/records';

interface MatchingTagsProps {
  /** The tags whose names match the query. */
  tags: Tag[];
  /** The tags of the result. */
  tagIds: string[];
}

export function MatchingTags({
  tags,
  tagIds,
}: MatchingTagsProps): ReactElement | null {
  const matchingIds = tagIds.filter(id => findById(tags, id));
  return matchingIds.length === 0 ? null : (
    <View style={styles.tags}>
      <TagChips tagIds={matchingIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.xs },
});
