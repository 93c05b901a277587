import {
  Fragment,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../design/theme';
import { MOTION_DURATION_MS } from '../design/tokens';
import {
  OverlaysContext,
  type OverlayOptions,
  type Overlays,
} from './overlays';
import { SheetFrame } from './SheetFrame';

const ANIMATIONS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  left: { animationIn: 'slideInLeft', animationOut: 'slideOutLeft' },
  reduced: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

interface Overlay extends Required<OverlayOptions> {
  key: number;
  content: ReactNode;
  isVisible: boolean;
}

/**
 * Overlays render in the view tree, not in a native modal. iOS then has no
 * dismissal to wait for before a picker or the share sheet opens.
 */
export function OverlayHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeListeners = useRef<(() => void)[]>([]);

  const { overlays, handleHidden } = useMemo(() => {
    const notifyClosed = (): void =>
      closeListeners.current.splice(0).forEach(listener => listener());
    const waitForClose = (): Promise<void> =>
      new Promise(resolve => closeListeners.current.push(resolve));
    const actions: Overlays = {
      openOverlay(content, { edge = 'bottom', isDismissible = true } = {}) {
        Keyboard.dismiss();
        notifyClosed();
        setOverlay(previous => ({
          key: (previous?.key ?? 0) + 1,
          content,
          edge,
          isDismissible,
          isVisible: true,
        }));
        return waitForClose();
      },
      async closeOverlay() {
        if (closeListeners.current.length > 0) {
          Keyboard.dismiss();
          setOverlay(current => current && { ...current, isVisible: false });
          await waitForClose();
        }
      },
    };
    return {
      overlays: actions,
      handleHidden: () => {
        setOverlay(null);
        notifyClosed();
      },
    };
  }, []);

  // An overlay that closes in the batch that opened it never animates, so the modal reports nothing.
  const wasVisible = useRef(false);
  useEffect(() => {
    if (overlay && !overlay.isVisible && !wasVisible.current) {
      handleHidden();
    }
    wasVisible.current = overlay !== null;
  }, [overlay, handleHidden]);

  function dismissOverlay(): void {
    if (overlay?.isDismissible) {
      overlays.closeOverlay();
    }
  }

  return (
    <OverlaysContext value={overlays}>
      {/* Keeps the modal's zIndex from rising above the toast. */}
      <View collapsable={false} style={styles.fill}>
        {/* Not collapsable, or each change of aria-hidden would reattach the native screens. */}
        <View
          collapsable={false}
          aria-hidden={overlay !== null}
          style={styles.fill}
        >
          {children}
        </View>
        {overlay && (
          <Modal
            coverScreen={false}
            isVisible={overlay.isVisible}
            {...ANIMATIONS[isMotionReduced ? 'reduced' : overlay.edge]}
            animationInTiming={MOTION_DURATION_MS}
            animationOutTiming={MOTION_DURATION_MS}
            backdropTransitionInTiming={MOTION_DURATION_MS}
            backdropTransitionOutTiming={MOTION_DURATION_MS}
            customBackdrop={
              <Pressable
                accessible={false}
                aria-hidden
                onPress={dismissOverlay}
                style={styles.backdrop}
              />
            }
            backdropOpacity={0.45}
            useNativeDriver
            useNativeDriverForBackdrop
            onBackButtonPress={dismissOverlay}
            onModalHide={overlay.isVisible ? undefined : handleHidden}
            onAccessibilityEscape={dismissOverlay}
            pointerEvents={overlay.isVisible ? 'box-none' : 'none'}
            style={styles[overlay.edge]}
          >
            {overlay.edge === 'bottom' ? (
              <SheetFrame
                key={overlay.key}
                onDismiss={overlay.isDismissible ? dismissOverlay : undefined}
              >
                {overlay.content}
              </SheetFrame>
            ) : (
              <Fragment key={overlay.key}>{overlay.content}</Fragment>
            )}
          </Modal>
        )}
      </View>
    </OverlaysContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  bottom: { margin: 0, justifyContent: 'flex-end' },
  left: { margin: 0, alignItems: 'flex-start' },
}));
