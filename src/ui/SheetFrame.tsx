import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../design/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../design/tokens';
import { Touchable } from './Touchable';

const DISMISS_DISTANCE = 64;

interface SheetFrameProps {
  /** Absent when the sheet cannot be dismissed. */
  onDismiss?(): void;
  children: ReactNode;
}

/** The surface of a bottom sheet. It rises with the keyboard, and its handle drags it closed. */
export function SheetFrame({
  onDismiss,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const dragOffset = useSharedValue(0);

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) =>
      translationY > DISMISS_DISTANCE
        ? onDismiss?.()
        : dragOffset.set(withTiming(0)),
  });
  const animatedStyle = useAnimatedStyle(() => ({
    // The keyboard offset is negative.
    paddingBottom: Math.max(bottom, -keyboardOffset.value) + spacing.md,
    transform: [{ translateY: dragOffset.value }],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-modal
      style={[styles.sheet, { marginTop: top + spacing.md }, animatedStyle]}
    >
      {onDismiss ? (
        <GestureDetector gesture={pan}>
          <Touchable
            label="Close"
            onPress={onDismiss}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Touchable>
        </GestureDetector>
      ) : (
        <View style={styles.handleArea} />
      )}
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handleArea: {
    height: MIN_TOUCH_SIZE,
    marginBottom: -spacing.md,
    paddingTop: spacing.md,
    alignItems: 'center',
    zIndex: 1,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
}));
