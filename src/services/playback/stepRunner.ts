import type { PlaybackHandle } from '../../types/audioDevices';
import type { DeviceServices, Unsubscribe } from '../../types/devices';
import type { Track } from './programs';

export const POSITION_INTERVAL_MS = 50;

export interface StepRequest {
  tracks: Track[];
  /** The directory that the tracks' file paths are relative to. */
  directory: string;
  fromMs: number;
  speed: number;
}

export interface StepListener {
  onPosition(positionMs: number): void;
  onEnd(): void;
  onInterruption(): void;
  onError(error: unknown): void;
}

/** Plays one step. The returned function stops it, even while it is still loading, and silences `listener`. */
export function startStep(
  { player, timer }: DeviceServices,
  { tracks, directory, fromMs, speed }: StepRequest,
  listener: StepListener,
): Unsubscribe {
  let isStopped = false;
  let handle: PlaybackHandle | undefined;
  let cancelTimeout: Unsubscribe | undefined;

  function notify(callback: () => void): void {
    if (!isStopped) {
      callback();
    }
  }

  function pollPosition(startedHandle: PlaybackHandle): void {
    cancelTimeout = timer.startTimeout(() => {
      pollPosition(startedHandle);
      listener.onPosition(fromMs + startedHandle.getElapsedMs());
    }, POSITION_INTERVAL_MS);
  }

  const remainingTracks = tracks
    .map(({ filePath, startMs, ...track }) => ({
      ...track,
      path: `${directory}/${filePath}`,
      startMs: startMs + fromMs,
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);

  if (remainingTracks.length === 0) {
    return timer.startTimeout(listener.onEnd, 0);
  }

  player
    .playTracks(remainingTracks, speed, {
      onEnd: () => notify(listener.onEnd),
      onInterruption: () => notify(listener.onInterruption),
    })
    .then(
      startedHandle => {
        handle = startedHandle;
        if (isStopped) {
          handle.stop();
        } else {
          pollPosition(handle);
        }
      },
      error => notify(() => listener.onError(error)),
    );

  return () => {
    isStopped = true;
    cancelTimeout?.();
    handle?.stop();
  };
}
