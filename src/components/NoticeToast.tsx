import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { shadows } from '../design/colors';
import { useColors } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { isCapturing } from '../hooks/useRecording';
import { useServices } from '../hooks/useServices';
import type { Notice } from '../services/notices';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';

const DISPLAY_DURATIONS_MS = { info: 3500, error: 6000 };
/** Clears the tab bar, the player bar and the word selection bar, and leaves the practice text readable. */
const DOCK_CLEARANCE = 244;

function NoticeView({ kind, message, action }: Notice): ReactElement {
  const backgroundColor = useColors().capsule;
  return (
    <Panel style={[styles.toast, { backgroundColor }]}>
      {kind === 'error' && <Icon glyph={CircleAlert} color="destructiveText" />}
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          size="small"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Panel>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <NoticeView {...props} />,
};

/** Shows the services' notices, including one that was raised before it mounted. */
export function NoticeToast(): ReactElement {
  const { notices, recording } = useServices();
  const { bottom } = useSafeAreaInsets();
  const notice = useStore(notices.state, state => state.notice);

  useEffect(() => {
    if (!notice) {
      return;
    }
    Toast.show({
      type: 'notice',
      props: notice,
      visibilityTime: notice.durationMs ?? DISPLAY_DURATIONS_MS[notice.kind],
    });
    // The microphone would record the screen reader.
    if (!isCapturing(recording.state.getState())) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice, recording]);

  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + DOCK_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '90%',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
