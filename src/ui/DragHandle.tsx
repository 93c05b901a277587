import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { MIN_TOUCH_SIZE, spacing } from '../design/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A drag that began at once would outlast a quick tap, and leave its row lifted. */
const DRAG_DELAY_MS = 100;

interface DragHandleProps {
  /** The name of the row. */
  name: string;
  /** Moves the row by one position, for a screen reader. */
  onMoveBy(offset: -1 | 1): void;
}

/** Must be rendered inside a row of a SortableList. */
export function DragHandle({ name, onMoveBy }: DragHandleProps): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      label={`Reorder ${name}`}
      hitSlop={{ right: spacing.md }}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      customActions={[
        { label: 'Move up', onPress: () => onMoveBy(-1) },
        { label: 'Move down', onPress: () => onMoveBy(1) },
      ]}
      style={styles.handle}
    >
      <Icon glyph={GripVertical} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE - spacing.md,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
