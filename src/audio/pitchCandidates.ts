import { ANALYSIS_SAMPLE_RATE } from '../types/audio';
import { getPercentile } from './arrays';
import { createFilter } from './filters';
import { convertPowerToDb } from './levels';
import type { Scheduler } from './scheduler';
import { estimateLevelProfile } from './speechActivity';

export const PITCH_FRAME_MS = 10;

/** From a deep male voice to an excited child. */
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 600;

/** The low harmonics carry the pitch, and 4 kHz makes the correlation 16 times cheaper. */
const DECIMATION_FACTOR = 4;
const SAMPLE_RATE = ANALYSIS_SAMPLE_RATE / DECIMATION_FACTOR;

/** The pass band excludes rumble below it, and formants and frication above it. */
const HIGH_PASS_HZ = 70;
const LOW_PASS_HZ = 800;

/** Frame i is centered at i × PITCH_FRAME_MS, and its window is blocks i - 1 and i. */
const BLOCK_LENGTH = (SAMPLE_RATE * PITCH_FRAME_MS) / 1000;

/** One lag beyond the pitch range on each side, so that every peak has two neighbors. */
const MIN_LAG = Math.floor(SAMPLE_RATE / MAX_PITCH_HZ) - 1;
const MAX_LAG = Math.ceil(SAMPLE_RATE / MIN_PITCH_HZ) + 1;

/** Zeros around the signal, so that no window needs a bounds check. */
const PADDING_LENGTH = 2 * BLOCK_LENGTH;

/** A frame this far below the peak level is unvoiced, and is not correlated. */
const SILENCE_BELOW_PEAK_DB = 28;

/** A quiet frame needs a stronger correlation, since reverberation and hum are periodic too. */
const QUIET_BELOW_PEAK_DB = 12;
const QUIET_PENALTY_PER_DB = 0.04;

/** A weaker correlation peak never wins against the unvoiced state. */
const MIN_CORRELATION = 0.3;

/** Favors the higher candidate, since every multiple of the period correlates as well. */
const STRENGTH_PER_OCTAVE = 0.05;

const MAX_CANDIDATE_COUNT = 4;

export interface PitchCandidate {
  /** log2 of the frequency in Hz. */
  octave: number;
  /** About 1 for a perfectly periodic frame. */
  strength: number;
}

interface FilteredSignal {
  values: Float32Array;
  /** Element i is the energy of values[0] to values[i - 1]. */
  cumulativeEnergy: Float64Array;
  blockLevelsDb: Float32Array;
}

/** Returns the strongest periodicities of each frame: none for a silent frame. */
export async function findPitchCandidates(
  samples: Float32Array,
  scheduler: Scheduler,
): Promise<PitchCandidate[][]> {
  const frameCount = Math.ceil(
    samples.length / (BLOCK_LENGTH * DECIMATION_FACTOR),
  );
  const signal = await filterSignal(samples, frameCount, scheduler);
  // A steady signal has no profile, and any of its blocks gives its level.
  const peakDb =
    estimateLevelProfile(signal.blockLevelsDb)?.peakDb ??
    getPercentile(signal.blockLevelsDb, 50);
  const candidates: PitchCandidate[][] = [];
  let previousProducts: number[] | null = null;

  await scheduler.forEachIndex(frameCount, frame => {
    const center = PADDING_LENGTH + frame * BLOCK_LENGTH;
    const meanBlockEnergy =
      getWindowEnergy(signal.cumulativeEnergy, center) / 2;
    const belowPeakDb = peakDb - convertPowerToDb(meanBlockEnergy);
    if (belowPeakDb >= SILENCE_BELOW_PEAK_DB) {
      candidates.push([]);
      previousProducts = null;
      return;
    }
    const products = sumLagProducts(signal.values, center);
    const correlations = normalizeCorrelations(
      previousProducts ?? sumLagProducts(signal.values, center - BLOCK_LENGTH),
      products,
      signal.cumulativeEnergy,
      center,
    );
    const penalty =
      QUIET_PENALTY_PER_DB * Math.max(0, belowPeakDb - QUIET_BELOW_PEAK_DB);
    candidates.push(pickPeaks(correlations, penalty));
    previousProducts = products;
  });
  return candidates;
}

/** Decimates and band-passes samples. */
async function filterSignal(
  samples: Float32Array,
  blockCount: number,
  scheduler: Scheduler,
): Promise<FilteredSignal> {
  const values = new Float32Array(
    blockCount * BLOCK_LENGTH + 2 * PADDING_LENGTH,
  );
  const cumulativeEnergy = new Float64Array(values.length + 1);
  const applyHighPass = createFilter('highPass', HIGH_PASS_HZ, SAMPLE_RATE);
  const applyLowPass = createFilter('lowPass', LOW_PASS_HZ, SAMPLE_RATE);
  const blockLevelsDb = new Float32Array(blockCount);

  await scheduler.forEachIndex(blockCount, blockIndex => {
    const start = PADDING_LENGTH + blockIndex * BLOCK_LENGTH;
    const block = values.subarray(start, start + BLOCK_LENGTH);
    decimateBlock(samples, blockIndex, block);
    applyHighPass(block);
    applyLowPass(block);
    let energy = cumulativeEnergy[start];
    for (let index = 0; index < block.length; index++) {
      energy += block[index] * block[index];
      cumulativeEnergy[start + index + 1] = energy;
    }
    blockLevelsDb[blockIndex] = convertPowerToDb(
      energy - cumulativeEnergy[start],
    );
  });
  const end = values.length - PADDING_LENGTH;
  cumulativeEnergy.fill(cumulativeEnergy[end], end);
  return { values, cumulativeEnergy, blockLevelsDb };
}

/** Keeps every fourth sample behind a triangular anti-aliasing filter. */
function decimateBlock(
  samples: Float32Array,
  blockIndex: number,
  block: Float32Array,
): void {
  let center = blockIndex * BLOCK_LENGTH * DECIMATION_FACTOR;
  for (let index = 0; index < block.length; index++) {
    // Taps beyond either end of samples give NaN, which `|| 0` replaces.
    block[index] =
      4 * samples[center] +
        3 * (samples[center - 1] + samples[center + 1]) +
        2 * (samples[center - 2] + samples[center + 2]) +
        (samples[center - 3] + samples[center + 3]) || 0;
    center += DECIMATION_FACTOR;
  }
}

function getWindowEnergy(
  cumulativeEnergy: Float64Array,
  center: number,
): number {
  return (
    cumulativeEnergy[center + BLOCK_LENGTH] -
    cumulativeEnergy[center - BLOCK_LENGTH]
  );
}

/** Correlates one block at each lag. Each side shifts by half the lag, so the block stays centered. */
function sumLagProducts(values: Float32Array, blockStart: number): number[] {
  const products: number[] = [];
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    const start = blockStart - Math.floor(lag / 2);
    const end = start + BLOCK_LENGTH;
    let sum = 0;
    for (let index = start; index < end; index++) {
      sum += values[index] * values[index + lag];
    }
    products.push(sum);
  }
  return products;
}

/** Returns the normalized cross-correlation of a two-block window, from MIN_LAG up. */
function normalizeCorrelations(
  firstProducts: number[],
  secondProducts: number[],
  cumulativeEnergy: Float64Array,
  center: number,
): number[] {
  return firstProducts.map((firstProduct, index) => {
    const lag = MIN_LAG + index;
    const earlierCenter = center - Math.floor(lag / 2);
    const energyProduct =
      getWindowEnergy(cumulativeEnergy, earlierCenter) *
      getWindowEnergy(cumulativeEnergy, earlierCenter + lag);
    return energyProduct > 0
      ? (firstProduct + secondProducts[index]) / Math.sqrt(energyProduct)
      : 0;
  });
}

/** Refines each local maximum with a parabola, since whole lags are over a semitone apart. */
function pickPeaks(correlations: number[], penalty: number): PitchCandidate[] {
  const peaks: PitchCandidate[] = [];
  for (let index = 1; index < correlations.length - 1; index++) {
    const value = correlations[index];
    const before = correlations[index - 1];
    const after = correlations[index + 1];
    if (value > MIN_CORRELATION && value > before && value >= after) {
      const offset = (before - after) / (2 * (before - 2 * value + after));
      const height = value - ((before - after) * offset) / 4;
      const pitchHz = SAMPLE_RATE / (MIN_LAG + index + offset);
      peaks.push({
        octave: Math.log2(pitchHz),
        strength:
          height -
          penalty +
          STRENGTH_PER_OCTAVE * Math.log2(pitchHz / MAX_PITCH_HZ),
      });
    }
  }
  return peaks
    .sort((first, second) => second.strength - first.strength)
    .slice(0, MAX_CANDIDATE_COUNT);
}
