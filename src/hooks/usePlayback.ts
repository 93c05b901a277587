import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import {
  IDLE_PLAYBACK_STATE,
  type PlaybackState,
} from '../services/playback/playbackState';
import { POSITION_INTERVAL_MS } from '../services/playback/stepRunner';
import type { TabName } from '../types/library';
import { useServices } from './useServices';

const POSITION_TIMING = {
  duration: POSITION_INTERVAL_MS,
  easing: Easing.linear,
};

/** A tab sees only its own programs, and not a voice sample. */
function getTabState(state: PlaybackState, tab: TabName): PlaybackState {
  return state.program?.tab === tab && 'topicId' in state.program.source
    ? state
    : IDLE_PLAYBACK_STATE;
}

/** `select` must return a stable reference or a primitive. */
export function usePlayback<T>(
  tab: TabName,
  select: (state: PlaybackState) => T,
): T {
  return useStore(useServices().playback.state, state =>
    select(getTabState(state, tab)),
  );
}

/** Follows playback on the UI thread, without rendering. `select` must be memoized. */
export function usePlaybackProgress(
  tab: TabName,
  select: (state: PlaybackState) => number,
): SharedValue<number> {
  const { playback } = useServices();
  const progress = useSharedValue(0);

  useEffect(() => {
    let previous = select(getTabState(playback.state.getState(), tab));
    progress.set(previous);
    return playback.state.subscribe(state => {
      const next = select(getTabState(state, tab));
      if (next !== previous) {
        progress.set(
          next > previous ? withTiming(next, POSITION_TIMING) : next,
        );
      }
      previous = next;
    });
  }, [playback, progress, select, tab]);

  return progress;
}
