import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends ViewProps {
  label: string;
  valueText: string;
  /** A screen reader's swipe up or down. */
  onStep(direction: -1 | 1): void;
}

/** Presents its content to a screen reader as one slider. */
export function Adjustable({
  label,
  valueText,
  onStep,
  ...props
}: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      // iOS has no trait for role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...props}
    />
  );
}
