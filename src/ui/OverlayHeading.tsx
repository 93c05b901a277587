import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { MOTION_DURATION_MS } from '../design/tokens';
import { AppText, type AppTextProps } from './AppText';

/** Takes a screen reader's focus once its overlay has slid in, as a native modal would. */
export function OverlayHeading(props: AppTextProps): ReactElement {
  const heading = useRef<Text>(null);
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (heading.current) {
        AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
      }
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);
  return <AppText ref={heading} role="heading" {...props} />;
}
