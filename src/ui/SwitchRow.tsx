import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { shadows } from '../design/colors';
import { createThemedStyles } from '../design/theme';
import { MOTION_DURATION_MS, radii } from '../design/tokens';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Animated.View style={[styles.track, value && styles.trackOn]}>
            <Animated.View
              style={[
                styles.thumb,
                value && styles.thumbOn,
                !isMotionReduced && THUMB_TRANSITION,
              ]}
            />
          </Animated.View>
        }
      />
    </Touchable>
  );
}

const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: MOTION_DURATION_MS,
} as const;

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    marginLeft: 8,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.onRecord,
    boxShadow: shadows.control,
    transform: [{ translateX: 0 }],
  },
  thumbOn: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 20 }],
  },
}));
