import { useMemo, useState, type ReactElement, type Ref } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListProps,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

/** Leaves horizontal movement to swipe-to-delete and to the system's back swipe. */
const DRAG_ACTIVATION_OFFSET = 6;

/** On Android the default fade would show the swipe action through the dragged card. */
const CELL_ANIMATIONS = { opacity: 1 };

interface SortableListProps<T>
  extends Omit<ReorderableListProps<T>, 'onReorder' | 'panGesture'> {
  /** Stores `item` at the position of `target`. */
  onMove(item: T, target: T): Promise<unknown>;
  ref?: Ref<FlatList<T>>;
}

/** A virtualized list whose rows can be dragged by a DragHandle. */
export function SortableList<T>({
  data,
  onMove,
  ...props
}: SortableListProps<T>): ReactElement {
  // Shown while the move is being stored, so that the dropped row does not jump back.
  const [pendingData, setPendingData] = useState<T[] | null>(null);
  const panGesture = useMemo(
    () =>
      Gesture.Pan().activeOffsetY([
        -DRAG_ACTIVATION_OFFSET,
        DRAG_ACTIVATION_OFFSET,
      ]),
    [],
  );

  async function handleReorder({
    from,
    to,
  }: ReorderableListReorderEvent): Promise<void> {
    setPendingData(reorderItems(data, from, to));
    await onMove(data[from], data[to]);
    setPendingData(null);
  }

  return (
    <ReorderableList
      data={pendingData ?? data}
      onReorder={handleReorder}
      // @ts-expect-error The list takes a builder gesture, but names the type that gesture-handler 3 gave to its hooks.
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      windowSize={7}
      {...props}
    />
  );
}
