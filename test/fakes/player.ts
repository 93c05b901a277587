import type { Player, PlayerTrack } from '../../src/types/audioDevices';
import type { Timer } from '../../src/types/devices';
import type { FileSystem } from '../../src/types/fileDevices';

export interface PlaybackRecord {
  tracks: PlayerTrack[];
  speed: number;
  /** Epoch milliseconds on the fake timer. */
  startedAt: number;
}

export interface FakePlayer extends Player {
  history: PlaybackRecord[];
  /** The number of playTracks calls that are still audible. */
  readonly activeCount: number;
  /** Silences every playback and calls its onInterruption. */
  interrupt(): void;
}

export function createFakePlayer(
  fileSystem: FileSystem,
  timer: Timer,
): FakePlayer {
  const interruptHandlers = new Set<() => void>();

  const player: FakePlayer = {
    history: [],

    get activeCount() {
      return interruptHandlers.size;
    },

    interrupt() {
      [...interruptHandlers].forEach(handleInterrupt => handleInterrupt());
    },

    async playTracks(tracks, speed, listener) {
      for (const { path } of tracks) {
        if ((await fileSystem.getFileSize(path)) === null) {
          throw new Error(`ENOENT: No such file or directory: ${path}`);
        }
      }
      const startedAt = timer.getTime();
      const durationMs = Math.max(
        ...tracks.map(({ startMs, endMs }) => endMs - startMs),
      );
      let stoppedAt: number | undefined;

      function stop(): void {
        stoppedAt ??= timer.getTime();
        cancelTimeout();
        interruptHandlers.delete(handleInterrupt);
      }

      function handleInterrupt(): void {
        stop();
        listener.onInterruption();
      }

      const cancelTimeout = timer.startTimeout(() => {
        stop();
        listener.onEnd();
      }, durationMs / speed);
      interruptHandlers.add(handleInterrupt);
      player.history.push({ tracks, speed, startedAt });

      return {
        stop,
        getElapsedMs: () =>
          Math.min(
            durationMs,
            ((stoppedAt ?? timer.getTime()) - startedAt) * speed,
          ),
      };
    },
  };
  return player;
}
