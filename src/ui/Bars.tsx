import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../design/colors';
import { useColors } from '../design/theme';
import {
  BAR_WIDTH,
  countBars,
  createBarPath,
  resampleAmplitudes,
} from './barPath';

interface BarsProps {
  /** From 0 to 1. */
  amplitudes: number[];
  width: number;
  height: number;
  color: ColorName;
  opacity?: number;
}

/** Draws as many rounded bars as fit `width`. */
export function Bars({
  amplitudes,
  width,
  height,
  color,
  opacity,
}: BarsProps): ReactElement {
  const bars = resampleAmplitudes(amplitudes, countBars(width));
  return (
    <Svg width={width} height={height}>
      <Path
        d={createBarPath(bars, height)}
        stroke={useColors()[color]}
        strokeOpacity={opacity}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
