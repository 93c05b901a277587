import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../design/colors';
import { useColors } from '../design/theme';
import { useServices } from '../hooks/useServices';
import { BAR_WIDTH, countBars, createBarPath } from '../ui/barPath';
import { useWidth } from '../ui/useWidth';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LevelMeterProps {
  color: ColorName;
  height: number;
}

/** The recent microphone levels, scrolling in from the right without rendering. */
export function LevelMeter({ color, height }: LevelMeterProps): ReactElement {
  const { recording } = useServices();
  const { width, onLayout } = useWidth();
  const levels = useSharedValue<number[]>([]);

  useEffect(() => {
    let history = new Array<number>(countBars(width)).fill(0);
    levels.set(history);
    return recording.state.subscribe(({ meterLevel }) => {
      // Squaring spreads out the levels of speech, which crowd the top of a decibel scale.
      history = [...history.slice(1), meterLevel ** 2];
      levels.set(history);
    });
  }, [recording, levels, width]);

  const animatedProps = useAnimatedProps(() => ({
    d: createBarPath(levels.value, height),
  }));

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width="100%" height={height}>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke={useColors()[color]}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
