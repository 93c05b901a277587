import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../design/tokens';
import { useServices } from '../../../hooks/useServices';
import { getItemName, isExemplar } from '../../../storage/queries';
import { formatShortDate } from '../../../text/dates';
import { formatDuration } from '../../../text/labels';
import type { AudioItem } from '../../../types/library';
import { Divider } from '../../../ui/Divider';
import { ListRow } from '../../../ui/ListRow';
import { useOverlays } from '../../../ui/overlays';
import { SheetTitle } from '../../../ui/SheetTitle';

interface ItemPickerSheetProps<T> {
  title: string;
  items: T[];
  selectedId: string | undefined;
  onPick(item: T): void;
}

function describeItem(item: AudioItem, nowMs: number): string {
  return [
    formatDuration(item.durationMs),
    formatShortDate(item.createdAt, nowMs),
    item.starred && 'Starred',
    !isExemplar(item) && item.sentenceText && 'One sentence',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ItemPickerSheet<T extends AudioItem>({
  title,
  items,
  selectedId,
  onPick,
}: ItemPickerSheetProps<T>): ReactElement {
  const { timer } = useServices().devices;
  const { closeOverlay } = useOverlays();
  return (
    <>
      <SheetTitle title={title} />
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <ListRow
            title={getItemName(item)}
            subtitle={describeItem(item, timer.getTime())}
            isChecked={item.id === selectedId}
            onPress={() => {
              onPick(item);
              closeOverlay();
            }}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
});
