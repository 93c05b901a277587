import type { TimeRange } from '../types/audio';
import { concatenateArrays } from './arrays';
import { createLevelMeter, LEVEL_FRAME_MS, type FrameLevels } from './levels';
import { convertSamplesToMs } from './sampleTime';
import {
  estimateLevelProfile,
  findFramesAbove,
  findSpeechFrames,
} from './speechActivity';

/** A shorter leading or trailing silence is kept whole. */
const MIN_SILENCE_MS = 300;

/** The silence that is kept next to the speech. */
const PADDING_MS = 100;

/**
 * Returns the range that trim keeps, or null when samples holds no speech.
 * thresholdDb is an upper bound: audio is removed only if it is below
 * thresholdDb and is not speech by the recording's own levels.
 */
export function findSpeechRange(
  samples: Float32Array,
  thresholdDb: number,
): TimeRange | null {
  const levels = createLevelMeter().pushSamples(samples);
  return findRangeInLevels(levels, samples.length, thresholdDb);
}

/** findSpeechRange over consecutive chunks. It retains frame levels only, never samples. */
export async function findSpeechRangeInChunks(
  chunks: Iterable<Promise<Float32Array>>,
  thresholdDb: number,
): Promise<TimeRange | null> {
  const meter = createLevelMeter();
  const parts: FrameLevels[] = [];
  let sampleCount = 0;
  for (const chunk of chunks) {
    const samples = await chunk;
    parts.push(meter.pushSamples(samples));
    sampleCount += samples.length;
  }
  const levels = {
    levelsDb: concatenateArrays(parts.map(part => part.levelsDb)),
    highPassedLevelsDb: concatenateArrays(
      parts.map(part => part.highPassedLevelsDb),
    ),
  };
  return findRangeInLevels(levels, sampleCount, thresholdDb);
}

function findRangeInLevels(
  { levelsDb, highPassedLevelsDb }: FrameLevels,
  sampleCount: number,
  thresholdDb: number,
): TimeRange | null {
  const profile = estimateLevelProfile(highPassedLevelsDb);
  const ranges = [
    findFramesAbove(levelsDb, thresholdDb, 1),
    profile && findSpeechFrames(highPassedLevelsDb, profile, LEVEL_FRAME_MS),
  ].filter(range => range !== null);
  if (ranges.length === 0) {
    return null;
  }
  const durationMs = convertSamplesToMs(sampleCount);
  const startMs =
    Math.min(...ranges.map(({ start }) => start)) * LEVEL_FRAME_MS;
  const endMs = Math.max(...ranges.map(({ end }) => end)) * LEVEL_FRAME_MS;
  return {
    startMs: startMs >= MIN_SILENCE_MS ? startMs - PADDING_MS : 0,
    endMs:
      durationMs - endMs >= MIN_SILENCE_MS ? endMs + PADDING_MS : durationMs,
  };
}
