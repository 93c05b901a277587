import { createStore, type StoreApi } from 'zustand/vanilla';
import { createHolds } from '../../storage/holds';
import { findTopicData } from '../../storage/queries';
import { hasFile } from '../../storage/references';
import type { Unsubscribe } from '../../types/devices';
import type { Library } from '../../types/library';
import type { ServiceContext } from '../context';
import type { WakeLock } from '../wakeLock';
import {
  clampPosition,
  IDLE_PLAYBACK_STATE,
  isAtEnd,
  START_POSITION,
  type PlaybackPosition,
  type PlaybackState,
} from './playbackState';
import type { PlaybackSettings, Program } from './programs';
import { startStep } from './stepRunner';

/** Plays one program at a time. */
export interface PlaybackService {
  state: StoreApi<PlaybackState>;
  /** Resolves with true when the program reaches its end, and with false when it is paused, replaced or fails. */
  play(program: Program, position?: PlaybackPosition): Promise<boolean>;
  pause(): void;
  /** Unloads the program. */
  stop(): void;
  /** Moves within the current step, loading `program` paused if it is not the loaded one. */
  seekTo(program: Program, positionMs: number): void;
  /** Pauses for a capture or for the background. Nothing starts until the returned function is called. */
  blockPlayback(): Unsubscribe;
}

function getSettings(library: Library, program: Program): PlaybackSettings {
  return { ...library.tabSettings[program.tab], ...program.overrides };
}

function hasAllFiles(library: Library, { source, steps }: Program): boolean {
  if ('directory' in source) {
    return true;
  }
  const topicData = findTopicData(library, source.topicId);
  return (
    !!topicData &&
    steps.flat().every(({ filePath }) => hasFile(topicData, filePath))
  );
}

export function createPlaybackService(
  { devices, store, notices }: ServiceContext,
  wakeLock: WakeLock,
): PlaybackService {
  const state = createStore<PlaybackState>(() => IDLE_PLAYBACK_STATE);
  /** Cancels the running step or gap. */
  let cancelActivity: Unsubscribe | undefined;
  let finishRun: ((hasEnded: boolean) => void) | undefined;
  let isInGap = false;
  const blocks = createHolds();

  function endRun(hasEnded: boolean, changes: Partial<PlaybackState>): void {
    cancelActivity?.();
    finishRun?.(hasEnded);
    cancelActivity = undefined;
    finishRun = undefined;
    state.setState({ ...changes, isPlaying: false });
  }

  function pause(): void {
    endRun(false, {});
  }

  function stop(): void {
    endRun(false, IDLE_PLAYBACK_STATE);
  }

  function playStep(program: Program, position: PlaybackPosition): void {
    cancelActivity?.();
    const { stepIndex, positionMs } = clampPosition(program, position);
    isInGap = false;
    const { source } = program;
    const request = {
      tracks: program.steps[stepIndex],
      directory:
        'directory' in source ? source.directory : store.getDirectory(),
      fromMs: positionMs,
      speed: getSettings(store.getLibrary(), program).speed,
    };
    cancelActivity = startStep(devices, request, {
      onPosition: currentMs =>
        state.setState(
          clampPosition(program, { stepIndex, positionMs: currentMs }),
        ),
      onEnd: () => advanceStep(program, stepIndex),
      onInterruption: pause,
      onError: error => {
        stop();
        notices.showError(error, 'Could not play this audio');
      },
    });
    // Last, because a subscriber may pause the step at once.
    state.setState({ program, isPlaying: true, stepIndex, positionMs });
  }

  function advanceStep(program: Program, endedStepIndex: number): void {
    const { loop, gapMs } = getSettings(store.getLibrary(), program);
    const stepIndex = (endedStepIndex + 1) % program.steps.length;
    if (stepIndex === 0 && !loop) {
      endRun(true, IDLE_PLAYBACK_STATE);
    } else if (program.steps.length === 1) {
      playStep(program, START_POSITION);
    } else {
      const position = { stepIndex, positionMs: 0 };
      cancelActivity?.();
      isInGap = true;
      cancelActivity = devices.timer.startTimeout(
        () => playStep(program, position),
        gapMs,
      );
      state.setState(position);
    }
  }

  store.state.subscribe(({ library }, { library: previous }) => {
    const { program, isPlaying, ...position } = state.getState();
    if (!program) {
      return;
    }
    const isSpeedChanged =
      getSettings(library, program).speed !==
      getSettings(previous, program).speed;
    if (library.topics !== previous.topics && !hasAllFiles(library, program)) {
      stop();
    } else if (isPlaying && isSpeedChanged && !isInGap) {
      playStep(program, position);
    }
  });

  return {
    state,
    pause,
    stop,

    play(program, position = START_POSITION) {
      if (blocks.isHeld()) {
        return Promise.resolve(false);
      }
      finishRun?.(false);
      // The screen locking would background the app and pause a loop or a long passage.
      const releaseWakeLock = wakeLock.acquireWakeLock();
      return new Promise(resolve => {
        finishRun = hasEnded => {
          releaseWakeLock();
          resolve(hasEnded);
        };
        playStep(
          program,
          isAtEnd(program, position) ? START_POSITION : position,
        );
      });
    },

    seekTo(program, positionMs) {
      if (state.getState().program !== program) {
        stop();
      }
      const { isPlaying, stepIndex } = state.getState();
      const position = clampPosition(program, { stepIndex, positionMs });
      if (isPlaying) {
        playStep(program, position);
      } else {
        state.setState({ program, ...position });
      }
    },

    blockPlayback() {
      pause();
      return blocks.acquireHold();
    },
  };
}
