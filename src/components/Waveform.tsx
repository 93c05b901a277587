import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { decodePeaks } from '../audio/peaks';
import { useExcerptPeaks } from '../hooks/useExcerptPeaks';
import { usePlaybackProgress } from '../hooks/usePlayback';
import {
  getPlayheadMs,
  type PlaybackState,
} from '../services/playback/playbackState';
import { getExcerptRange, type Excerpt } from '../services/playback/programs';
import type { TabName } from '../types/library';
import { Bars } from '../ui/Bars';
import { useWidth } from '../ui/useWidth';

const UNPLAYED_OPACITY = 0.32;

interface WaveformProps extends Excerpt {
  /** The tab whose playback fills it. */
  tab: TabName;
  color: 'recording' | 'exemplar';
  height: number;
}

/** The waveform of a file or of a range of it, filled up to the playhead, or whole while its tab plays nothing. */
export function Waveform({
  audio,
  range,
  tab,
  color,
  height,
}: WaveformProps): ReactElement {
  const { width, onLayout } = useWidth();
  const { filePath } = audio;
  const { startMs, endMs } = getExcerptRange({ audio, range });
  const amplitudes = decodePeaks(useExcerptPeaks({ audio, range }));

  const progress = usePlaybackProgress(
    tab,
    useCallback(
      (state: PlaybackState) =>
        state.program
          ? ((getPlayheadMs(state, filePath) ?? startMs) - startMs) /
            (endMs - startMs)
          : 1,
      [filePath, startMs, endMs],
    ),
  );
  const playedStyle = useAnimatedStyle(() => ({
    width: Math.max(0, progress.value) * width,
  }));

  const barProps = { amplitudes, width, height, color };
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      <View style={styles.layer}>
        <Bars {...barProps} opacity={UNPLAYED_OPACITY} />
      </View>
      <Animated.View style={[styles.layer, playedStyle]}>
        <Bars {...barProps} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', overflow: 'hidden' },
});
