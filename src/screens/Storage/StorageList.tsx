import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../design/tokens';
import { AppText } from '../../ui/AppText';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/FloatingButton';
import { SectionLabel } from '../../ui/SectionLabel';
import { Touchable } from '../../ui/Touchable';
import type { StorageSection } from './storageEntries';
import { StorageRow } from './StorageRow';
import type { Selection } from './useSelection';

/** Fills a tall screen in the first frame. Each section's header and footer count as cells too. */
const INITIAL_CELL_COUNT = 20;

interface StorageListProps {
  sections: StorageSection[];
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement;
  /** Must keep its identity, or every row renders again. */
  onOpen?(id: string): void;
}

export function StorageList({
  sections,
  selection: { selectedIds, setSelected },
  header,
  emptyState,
  onOpen,
}: StorageListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  function renderSectionHeader({ title, data }: StorageSection): ReactElement {
    const isAllSelected = data.every(({ id }) => selectedIds.has(id));
    const label = isAllSelected ? 'Deselect all' : 'Select all';
    const toggleSection = (): void =>
      setSelected(
        data.map(({ id }) => id),
        !isAllSelected,
      );
    return (
      <SectionLabel
        title={title}
        trailing={
          <Touchable
            label={`${label}, ${title}`}
            onPress={toggleSection}
            style={styles.selectAll}
          >
            <AppText variant="label">{label}</AppText>
          </Touchable>
        }
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      extraData={selectedIds}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => renderSectionHeader(section)}
      renderItem={({ item, index, section }) => (
        <StorageRow
          entry={item}
          isSelected={selectedIds.has(item.id)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          setSelected={setSelected}
          onOpen={onOpen}
        />
      )}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + FLOATING_BUTTON_CLEARANCE },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
  header: { gap: spacing.md },
  selectAll: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
