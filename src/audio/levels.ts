import { ANALYSIS_SAMPLE_RATE } from '../types/audio';
import { concatenateArrays } from './arrays';
import type { BlockFilter } from './filters';

export const LEVEL_FRAME_MS = 10;

/** The level of digital silence, which would otherwise be -Infinity. */
export const MIN_LEVEL_DB = -120;

const FRAME_SAMPLE_COUNT = (ANALYSIS_SAMPLE_RATE * LEVEL_FRAME_MS) / 1000;
const MIN_POWER = 10 ** (MIN_LEVEL_DB / 10);

/** Converts a mean square amplitude to dBFS. NaN becomes MIN_LEVEL_DB. */
export function convertPowerToDb(power: number): number {
  return power > MIN_POWER ? 10 * Math.log10(power) : MIN_LEVEL_DB;
}

/** Returns the RMS level of each frame in dBFS. The last frame may be partial. */
export function measureFrameLevels(
  samples: Float32Array,
  frameSampleCount = FRAME_SAMPLE_COUNT,
): Float32Array {
  const levelsDb = new Float32Array(
    Math.ceil(samples.length / frameSampleCount),
  );
  for (let frame = 0; frame < levelsDb.length; frame++) {
    const start = frame * frameSampleCount;
    const end = Math.min(start + frameSampleCount, samples.length);
    let energy = 0;
    for (let index = start; index < end; index++) {
      const sample = samples[index];
      energy += sample * sample;
    }
    levelsDb[frame] = convertPowerToDb(energy / (end - start));
  }
  return levelsDb;
}

export interface LevelMeter {
  /** Returns the levels of the frames that samples completes, and keeps the remainder. */
  pushSamples(samples: Float32Array): Float32Array;
}

/** Measures a filtered stream. The levels do not depend on how it is split into buffers. */
export function createLevelMeter(filters: BlockFilter[]): LevelMeter {
  let remainder = new Float32Array(0);
  return {
    pushSamples(samples) {
      const pending = concatenateArrays([remainder, samples]);
      const end = pending.length - (pending.length % FRAME_SAMPLE_COUNT);
      const frames = pending.subarray(0, end);
      remainder = pending.slice(end);
      filters.forEach(applyFilter => applyFilter(frames));
      return measureFrameLevels(frames);
    },
  };
}
