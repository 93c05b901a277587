import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../design/theme';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
} from '../../../design/tokens';
import { usePlayback, usePlaybackProgress } from '../../../hooks/usePlayback';
import type { PlaybackState } from '../../../services/playback/playbackState';
import {
  getStepDurationMs,
  type Program,
} from '../../../services/playback/programs';
import { formatClockTime } from '../../../text/labels';
import type { TabName } from '../../../types/library';
import { Adjustable } from '../../../ui/Adjustable';
import { AppText } from '../../../ui/AppText';
import { useWidth } from '../../../ui/useWidth';

interface ScrubberProps {
  tab: TabName;
  program: Program | null;
  onSeek(positionMs: number): void;
  onStep(direction: -1 | 1): void;
}

/** The position within the step that is playing. */
export function Scrubber({
  tab,
  program,
  onSeek,
  onStep,
}: ScrubberProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const stepIndex = usePlayback(tab, state => state.stepIndex);
  const positionText = usePlayback(tab, ({ positionMs }) =>
    formatClockTime(positionMs),
  );
  const durationMs = program ? getStepDurationMs(program.steps[stepIndex]) : 0;
  const durationText = formatClockTime(durationMs);

  const progress = usePlaybackProgress(
    tab,
    useCallback(
      ({ positionMs }: PlaybackState) => positionMs / (durationMs || 1),
      [durationMs],
    ),
  );
  const dragFraction = useSharedValue<number | null>(null);
  const getFraction = (x: number): number =>
    Math.min(1, Math.max(0, x / width));
  const pan = usePanGesture({
    runOnJS: true,
    enabled: program !== null,
    minDistance: 0,
    onBegin: ({ x }) => dragFraction.set(getFraction(x)),
    onUpdate: ({ x }) => dragFraction.set(getFraction(x)),
    onFinalize: ({ x }) => {
      onSeek(getFraction(x) * durationMs);
      dragFraction.set(null);
    },
  });
  const playedStyle = useAnimatedStyle(() => ({
    width: (dragFraction.value ?? progress.value) * width,
  }));

  const timeProps = {
    variant: 'small',
    color: 'secondaryText',
    isTabular: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <Adjustable
      label="Position"
      valueText={`${positionText} of ${durationText}`}
      onStep={onStep}
      style={styles.row}
    >
      <AppText {...timeProps}>{positionText}</AppText>
      <GestureDetector gesture={pan}>
        <View collapsable={false} onLayout={onLayout} style={styles.touchArea}>
          <View style={styles.track}>
            <Animated.View style={[styles.played, playedStyle]} />
          </View>
        </View>
      </GestureDetector>
      <AppText {...timeProps}>{durationText}</AppText>
    </Adjustable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 6,
  },
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  played: { flex: 1, backgroundColor: colors.primary },
}));
