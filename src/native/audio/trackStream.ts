import type { AudioBuffer, AudioContext } from 'react-native-audio-api';
import type { AudioDecoder, PlayerTrack } from '../../types/audioDevices';
import { DEVICE_SAMPLE_RATE } from './audioSession';
import { toFrameCount } from './decoder';

/** Short enough that the first chunk of a long file converts quickly. */
const CHUNK_MS = 5000;

/** One chunk plays while two wait, which gives a slow decode 10 s. */
const MAX_QUEUED_CHUNK_COUNT = 3;

/** The time stretcher never plays its last 45 ms of input, so zeros follow the last chunk. */
const TAIL_PADDING_FRAMES = toFrameCount(100, DEVICE_SAMPLE_RATE);

/** A track that is clamped to its file, with its first chunk decoded. */
export interface LoadedTrack extends PlayerTrack {
  firstChunk: Float32Array;
}

interface StreamOptions {
  context: AudioContext;
  decoder: AudioDecoder;
  speed: number;
  onEnd(): void;
  onError(): void;
}

export interface TrackStream {
  start(contextTime: number): void;
  stop(): void;
}

/** The stretcher adds latency even at 1x, so it is left out there. */
export function isStretched(speed: number): boolean {
  return speed !== 1;
}

/** Always returns the chunk's full length, so that a short decode cannot shift later audio. */
async function decodeChunk(
  decoder: AudioDecoder,
  track: PlayerTrack,
  chunkIndex: number,
): Promise<Float32Array> {
  const startMs = track.startMs + chunkIndex * CHUNK_MS;
  const endMs = Math.min(track.endMs, startMs + CHUNK_MS);
  const range = { startMs, endMs };
  const samples = await decoder.decodeRange(
    track.path,
    range,
    DEVICE_SAMPLE_RATE,
  );
  const chunk = new Float32Array(
    toFrameCount(endMs, DEVICE_SAMPLE_RATE) -
      toFrameCount(startMs, DEVICE_SAMPLE_RATE),
  );
  chunk.set(samples.subarray(0, chunk.length));
  return chunk;
}

export async function loadTrack(
  decoder: AudioDecoder,
  track: PlayerTrack,
): Promise<LoadedTrack> {
  const startMs = Math.max(0, track.startMs);
  const durationMs = await decoder.getDurationMs(track.path);
  const endMs = Math.max(startMs, Math.min(durationMs, track.endMs));
  const clamped = { ...track, startMs, endMs };
  return { ...clamped, firstChunk: await decodeChunk(decoder, clamped, 0) };
}

function createBuffer(
  context: AudioContext,
  samples: Float32Array,
  paddingFrames: number,
): AudioBuffer {
  const frameCount = samples.length + paddingFrames;
  const buffer = context.createBuffer(1, frameCount, DEVICE_SAMPLE_RATE);
  // Not copyToChannel, which ignores the offset and length of a view.
  buffer.getChannelData(0).set(samples);
  return buffer;
}

/**
 * Plays a track through a queue of decoded chunks. Memory use and the cost of
 * a seek therefore do not depend on the length of the file.
 */
export function createTrackStream(
  track: LoadedTrack,
  { context, decoder, speed, onEnd, onError }: StreamOptions,
): TrackStream {
  const lengthMs = track.endMs - track.startMs;
  const chunkCount = Math.max(1, Math.ceil(lengthMs / CHUNK_MS));
  // At least one frame, because the library refuses an empty buffer.
  const tailFrames = isStretched(speed) ? TAIL_PADDING_FRAMES : 1;
  let queuedCount = 0;
  let playedCount = 0;
  let isDecoding = false;
  let isStopped = false;

  const source = context.createBufferQueueSource({
    pitchCorrection: isStretched(speed),
  });
  source.playbackRate.value = speed;
  const gain = context.createGain();
  gain.gain.value = track.gain;
  source.connect(gain);
  if (track.pan === 0) {
    // A panner would lower a centered track by 3 dB.
    gain.connect(context.destination);
  } else {
    const panner = context.createStereoPanner();
    panner.pan.value = track.pan;
    gain.connect(panner).connect(context.destination);
  }

  function enqueueChunk(samples: Float32Array): void {
    queuedCount++;
    const paddingFrames = queuedCount === chunkCount ? tailFrames : 0;
    source.enqueueBuffer(createBuffer(context, samples, paddingFrames));
  }

  async function fillQueue(): Promise<void> {
    const isFull = queuedCount - playedCount >= MAX_QUEUED_CHUNK_COUNT;
    if (isDecoding || isFull || queuedCount === chunkCount) {
      return;
    }
    isDecoding = true;
    const samples = await decodeChunk(decoder, track, queuedCount);
    isDecoding = false;
    if (!isStopped) {
      enqueueChunk(samples);
      await fillQueue();
    }
  }

  source.onBufferEnded = () => {
    playedCount++;
    if (playedCount === chunkCount) {
      onEnd();
    } else {
      fillQueue().catch(onError);
    }
  };
  enqueueChunk(track.firstChunk);

  return {
    start(contextTime) {
      // The default offset of -1 fails the library's own range check.
      source.start(contextTime, 0);
      fillQueue().catch(onError);
    },
    stop() {
      isStopped = true;
      source.onBufferEnded = null;
      // The library frees a source only after rendering its stop, and it does
      // not render a source that is empty or disconnected.
      source.enqueueBuffer(
        createBuffer(context, new Float32Array(0), TAIL_PADDING_FRAMES),
      );
      source.stop();
    },
  };
}
