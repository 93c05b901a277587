import type {
  AudioDecoder,
  PlaybackHandle,
  Player,
  PlayerListener,
  PlayerTrack,
} from '../../types/audioDevices';
import type { Unsubscribe } from '../../types/devices';
import type { AudioSession } from './audioSession';
import {
  createTrackStream,
  isStretched,
  loadTrack,
  type TrackStream,
} from './trackStream';

/** A start time slightly in the future puts all tracks in the same render block. */
const START_DELAY_SECONDS = 0.03;

/** The source audio that the stretcher buffers before it sounds. Its getLatency() is wrong. */
const STRETCHER_LATENCY_MS = 70;

export function createPlayer(
  session: AudioSession,
  decoder: AudioDecoder,
): Player {
  async function playTracks(
    tracks: PlayerTrack[],
    speed: number,
    listener: PlayerListener,
  ): Promise<PlaybackHandle> {
    const loadedTracks = await Promise.all(
      tracks.map(track => loadTrack(decoder, track)),
    );
    const lengthMs = Math.max(
      ...loadedTracks.map(track => track.endMs - track.startMs),
    );
    const latencyMs = isStretched(speed) ? STRETCHER_LATENCY_MS : 0;
    const context = session.getContext();
    let streams: TrackStream[] = [];
    let startTime = Infinity;
    let stopTime: number | null = null;
    let endedCount = 0;
    let releaseLease: Unsubscribe | null = null;

    function stop(): void {
      if (stopTime === null) {
        stopTime = context.currentTime;
        streams.forEach(stream => stream.stop());
        releaseLease?.();
      }
    }

    function interruptPlayback(): void {
      if (stopTime === null) {
        stop();
        listener.onInterruption();
      }
    }

    function handleTrackEnd(): void {
      endedCount++;
      if (stopTime === null && endedCount === streams.length) {
        stop();
        listener.onEnd();
      }
    }

    releaseLease = await session.acquireLease('playback', interruptPlayback);
    if (stopTime !== null) {
      releaseLease();
      throw new Error('Playback was interrupted before it started');
    }
    try {
      streams = loadedTracks.map(track =>
        createTrackStream(track, {
          context,
          decoder,
          speed,
          onEnd: handleTrackEnd,
          onError: interruptPlayback,
        }),
      );
      startTime = context.currentTime + START_DELAY_SECONDS;
      streams.forEach(stream => stream.start(startTime));
    } catch (error) {
      stop();
      throw error;
    }

    return {
      stop,
      getElapsedMs() {
        const seconds = (stopTime ?? context.currentTime) - startTime;
        const elapsedMs = seconds * 1000 * speed - latencyMs;
        return Math.max(0, Math.min(lengthMs, elapsedMs));
      },
    };
  }

  return { playTracks };
}
