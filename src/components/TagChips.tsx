import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibrary } from '../hooks/useLibrary';
import { TagChip } from './TagChip';

export function TagChips({ tagIds }: { tagIds: string[] }): ReactElement {
  const tags = useLibrary(library => library.tags);
  return (
    <View style={styles.chips}>
      {tags
        .filter(({ id }) => tagIds.includes(id))
        .map(tag => (
          <TagChip key={tag.id} tag={tag} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
