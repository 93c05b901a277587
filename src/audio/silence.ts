import { ANALYSIS_SAMPLE_RATE, type TimeRange } from '../types/audio';
import { concatenateArrays } from './arrays';
import { createFilter } from './filters';
import { createLevelMeter, LEVEL_FRAME_MS } from './levels';
import { convertSamplesToMs } from './sampleTime';
import { createScheduler } from './scheduler';
import {
  estimateLevelProfile,
  findFramesAbove,
  findSpeechFrames,
} from './speechActivity';

/** A shorter leading or trailing silence is kept whole. */
const MIN_SILENCE_MS = 300;

/** The silence that is kept next to the speech. */
const PADDING_MS = 100;

/** Attenuates DC offset, hum and handling rumble, which are loud but are not speech. */
const HIGH_PASS_HZ = 200;

/** One second of samples, which takes a few milliseconds to measure. */
const BLOCK_LENGTH = ANALYSIS_SAMPLE_RATE;

interface FrameLevels {
  levelsDb: Float32Array;
  highPassedLevelsDb: Float32Array;
}

/**
 * Returns the range that trim keeps, or null when samples holds no speech.
 * thresholdDb is an upper bound: audio is removed only if it is below
 * thresholdDb and is not speech by the recording's own levels.
 */
export function findSpeechRange(
  samples: Float32Array,
  thresholdDb: number,
): TimeRange | null {
  const levels = createBlockMeter()(samples);
  return findRangeInLevels(levels, samples.length, thresholdDb);
}

/** findSpeechRange over consecutive chunks. It yields, and retains only frame levels. */
export async function findSpeechRangeInChunks(
  chunks: Iterable<Promise<Float32Array>>,
  thresholdDb: number,
): Promise<TimeRange | null> {
  const scheduler = createScheduler();
  const measureBlock = createBlockMeter();
  const parts: FrameLevels[] = [];
  let sampleCount = 0;
  for (const chunk of chunks) {
    const samples = await chunk;
    await scheduler.forEachIndex(
      Math.ceil(samples.length / BLOCK_LENGTH),
      index => {
        const start = index * BLOCK_LENGTH;
        parts.push(measureBlock(samples.subarray(start, start + BLOCK_LENGTH)));
      },
    );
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

function createBlockMeter(): (samples: Float32Array) => FrameLevels {
  const meter = createLevelMeter([]);
  const highPassedMeter = createLevelMeter([
    createFilter('highPass', HIGH_PASS_HZ, ANALYSIS_SAMPLE_RATE),
  ]);
  return samples => ({
    levelsDb: meter.pushSamples(samples),
    highPassedLevelsDb: highPassedMeter.pushSamples(samples),
  });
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
