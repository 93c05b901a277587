import { getStepDurationMs, type Program } from './programs';

export interface PlaybackPosition {
  stepIndex: number;
  /** Source milliseconds from the start of the step. */
  positionMs: number;
}

export interface PlaybackState extends PlaybackPosition {
  /** Null when nothing is loaded, which is also the state after a program ends. */
  program: Program | null;
  /** Stays true through the gaps between steps. */
  isPlaying: boolean;
}

export const START_POSITION: PlaybackPosition = { stepIndex: 0, positionMs: 0 };

export const IDLE_PLAYBACK_STATE: PlaybackState = {
  ...START_POSITION,
  program: null,
  isPlaying: false,
};

export function clampPosition(
  program: Program,
  { stepIndex, positionMs }: PlaybackPosition,
): PlaybackPosition {
  const durationMs = getStepDurationMs(program.steps[stepIndex]);
  return {
    stepIndex,
    positionMs: Math.min(durationMs, Math.max(0, positionMs)),
  };
}

export function isAtEnd(
  { steps }: Program,
  { stepIndex, positionMs }: PlaybackPosition,
): boolean {
  return (
    stepIndex === steps.length - 1 &&
    positionMs >= getStepDurationMs(steps[stepIndex])
  );
}

/** Returns the playhead within `filePath`, or null when the current step does not play that file. */
export function getPlayheadMs(
  { program, stepIndex, positionMs }: PlaybackState,
  filePath: string,
): number | null {
  const track = program?.steps[stepIndex].find(
    candidate => candidate.filePath === filePath,
  );
  return track ? Math.min(track.endMs, track.startMs + positionMs) : null;
}
