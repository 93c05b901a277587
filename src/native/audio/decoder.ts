import { stat } from '@dr.pogodin/react-native-fs';
import {
  decodeAudioData,
  getAudioDuration,
  type AudioBuffer,
} from 'react-native-audio-api';
import { v4 as createUuid } from 'uuid';
import { createPromiseCache } from '../../cache/promiseCache';
import { MAX_WHOLE_DECODE_MS, type TimeRange } from '../../types/audio';
import type { AudioDecoder } from '../../types/audioDevices';
import { fileSystem } from '../fileSystem';
import { toFileUrl } from '../fileUrl';
import { trimmer } from './trimmer';

/** Enough for a few files at both the playback rate and the analysis rate. */
const MAX_CACHED_COUNT = 8;
const MAX_CACHED_BYTES = 64 * 1024 * 1024;

/** The resampler distorts the first and last samples, so a converted range has margins. */
const RANGE_MARGIN_MS = 20;

/** The converter rejects an empty range, and can find an mp3 slightly shorter than the probe does. */
const MIN_TAIL_MS = 500;

/** Size and time are in the key because a repaired capture changes in place. */
async function getCacheKey(path: string): Promise<string> {
  const { size, mtime } = await stat(path);
  return `${path}:${size}:${mtime.getTime()}`;
}

async function probeDurationMs(path: string): Promise<number> {
  const durationMs = Math.round(
    (await getAudioDuration(toFileUrl(path))) * 1000,
  );
  if (!(durationMs > 0)) {
    throw new Error(`path (${path}) holds no audio`);
  }
  return durationMs;
}

/** Without `file://`, an Android release build reads the path as a resource name. */
function decodeFile(path: string, sampleRate: number): Promise<AudioBuffer> {
  return decodeAudioData(toFileUrl(path), sampleRate);
}

export function toFrameCount(timeMs: number, sampleRate: number): number {
  return Math.round((timeMs * sampleRate) / 1000);
}

/** Returns a copy, so the caller cannot change a cached buffer. */
function mixToMono(
  buffer: AudioBuffer,
  startFrame: number,
  endFrame: number,
): Float32Array {
  const channelCount = buffer.numberOfChannels;
  const mono = buffer.getChannelData(0).slice(startFrame, endFrame);
  for (let channel = 1; channel < channelCount; channel++) {
    const samples = buffer.getChannelData(channel).subarray(startFrame);
    // A running mean takes one pass for each further channel.
    const weight = 1 / (channel + 1);
    for (let index = 0; index < mono.length; index++) {
      mono[index] += (samples[index] - mono[index]) * weight;
    }
  }
  return mono;
}

/** The library decodes only whole files, so the range becomes a file of its own first. */
async function decodeConvertedRange(
  path: string,
  range: TimeRange,
  sampleRate: number,
): Promise<AudioBuffer> {
  const rangePath = `${fileSystem.cacheDirectory}/range-${createUuid()}.wav`;
  await trimmer.convertRange(path, rangePath, range, 'wav');
  try {
    return await decodeFile(rangePath, sampleRate);
  } finally {
    await fileSystem.removePath(rangePath);
  }
}

export function createDecoder(): AudioDecoder {
  const loadDurationMs = createPromiseCache<number>({
    maxCount: MAX_CACHED_COUNT,
  });
  const loadBuffer = createPromiseCache<AudioBuffer>({
    maxCount: MAX_CACHED_COUNT,
    maxBytes: MAX_CACHED_BYTES,
    getBytes: buffer =>
      buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT,
  });

  return {
    getDurationMs: async path =>
      loadDurationMs(await getCacheKey(path), () => probeDurationMs(path)),

    async decodeRange(path, range, sampleRate) {
      const key = await getCacheKey(path);
      const durationMs = await loadDurationMs(key, () => probeDurationMs(path));
      const startMs = Math.max(0, range.startMs);
      const endMs = Math.min(durationMs, range.endMs);
      if (endMs <= startMs) {
        return new Float32Array(0);
      }
      const startFrame = toFrameCount(startMs, sampleRate);
      const endFrame = toFrameCount(endMs, sampleRate);
      if (durationMs <= MAX_WHOLE_DECODE_MS) {
        const buffer = await loadBuffer(`${key}:${sampleRate}`, () =>
          decodeFile(path, sampleRate),
        );
        return mixToMono(buffer, startFrame, endFrame);
      }
      const marginRange = {
        startMs: Math.max(
          0,
          Math.min(startMs - RANGE_MARGIN_MS, durationMs - MIN_TAIL_MS),
        ),
        endMs: endMs + RANGE_MARGIN_MS,
      };
      const buffer = await decodeConvertedRange(path, marginRange, sampleRate);
      const offset = toFrameCount(marginRange.startMs, sampleRate);
      return mixToMono(buffer, startFrame - offset, endFrame - offset);
    },
  };
}
