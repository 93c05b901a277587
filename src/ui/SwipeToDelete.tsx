import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { Icon } from './Icon';

interface SwipeToDeleteProps {
  /** Asks for confirmation. The row slides back when it settles. */
  onDelete(): Promise<unknown>;
  children: ReactNode;
}

/** A list row with page margins that asks to be deleted when swiped to the left. */
export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  async function handleOpen(): Promise<void> {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={handleOpen}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <View style={styles.disc}>
            <Icon glyph={Trash2} color="onRecord" />
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The library clips by default, which would cut the card's shadow.
  container: { overflow: 'visible' },
  row: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  action: {
    justifyContent: 'center',
    paddingRight: spacing.xxl,
    paddingBottom: spacing.md,
  },
  disc: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.record,
  },
}));
