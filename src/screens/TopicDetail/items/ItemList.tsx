import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { spacing } from '../../../design/tokens';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { moveItem } from '../../../services/items';
import { findById } from '../../../storage/queries';
import type { AudioItem } from '../../../types/library';
import { Button } from '../../../ui/Button';
import { SortableList } from '../../../ui/SortableList';
import { useSelection, useSelectionStore } from '../topicSelection';
import { ItemCard } from './ItemCard';

interface ItemListProps {
  items: AudioItem[];
  expandedId: string | undefined;
  header: ReactElement;
  emptyState: ReactElement;
}

/** The takes or the exemplars of a topic. */
export function ItemList({
  items,
  expandedId,
  header,
  emptyState,
}: ItemListProps): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const selectionStore = useSelectionStore();
  const matchedItem = findById(
    items,
    useSelection(({ matchedItemId }) => matchedItemId),
  );
  // A search result can be a thousand rows down, so it is shown alone instead of scrolled to.
  const isFiltered = matchedItem !== undefined && items.length > 1;

  const list = useRef<FlatList<AudioItem>>(null);
  const isFirstExpanded = expandedId === items.at(0)?.id;
  useEffect(() => {
    if (isFirstExpanded) {
      list.current?.scrollToOffset({ offset: 0 });
    }
  }, [expandedId, isFirstExpanded]);

  const renderItem = useCallback(
    ({ item }: { item: AudioItem }) => (
      <ItemCard
        item={item}
        isExpanded={item.id === expandedId}
        isSortable={!isFiltered}
      />
    ),
    [expandedId, isFiltered],
  );

  return (
    <SortableList
      ref={list}
      data={isFiltered ? [matchedItem] : items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onMove={(item, target) => runAction(moveItem(services, item, target.id))}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        isFiltered ? (
          <Button
            label={`Show all ${items.length.toLocaleString('en-US')}`}
            variant="secondary"
            onPress={() => selectionStore.setState({ matchedItemId: null })}
            style={styles.showAll}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  showAll: { marginHorizontal: spacing.page },
});
