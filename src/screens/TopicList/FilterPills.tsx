import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../design/tokens';
import type { Tag } from '../../types/records';
import { Pill } from '../../ui/Pill';
import { FAVORITES_FILTER, NO_FILTER, type TopicFilter } from './topicFilter';

interface FilterPillsProps {
  tags: Tag[];
  filter: TopicFilter;
  onChange(filter: TopicFilter): void;
}

export function FilterPills({
  tags,
  filter,
  onChange,
}: FilterPillsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.pills}
    >
      <Pill
        label="All"
        isSelected={filter.kind === 'all'}
        onPress={() => onChange(NO_FILTER)}
      />
      <Pill
        label="Favorites"
        icon={Star}
        isSelected={filter.kind === 'favorites'}
        onPress={() => onChange(FAVORITES_FILTER)}
      />
      {tags.map(({ id, name }) => (
        <Pill
          key={id}
          label={name}
          isSelected={filter.kind === 'tag' && filter.tagId === id}
          onPress={() => onChange({ kind: 'tag', tagId: id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pills: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
});
