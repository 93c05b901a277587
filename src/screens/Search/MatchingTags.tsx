import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TagChip } from '../../components/TagChip';
import { spacing } from '../../design/tokens';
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
  const ownTags = tags.filter(({ id }) => tagIds.includes(id));
  return ownTags.length === 0 ? null : (
    <View style={styles.tags}>
      {ownTags.map(tag => (
        <TagChip key={tag.id} tag={tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
