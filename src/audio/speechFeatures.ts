import { computeDotProduct } from './arrays';
import {
  computeMelSpectrogram,
  MEL_BAND_COUNT,
  SPECTRUM_FRAME_MS,
} from './melSpectrogram';
import type { Scheduler } from './scheduler';
import {
  estimateLevelProfile,
  findSpeechFrames,
  getWeakThresholdDb,
  type LevelProfile,
} from './speechActivity';

// The weights of the frame encoder were trained on these features. After a change, run `npm run train:encoder`.

/** Energy and 12 cepstra. Higher orders describe the speaker more than the sound. */
const CEPSTRUM_LENGTH = 13;

/** The cepstrum, and the level against the peak and against the noise floor. */
export const FEATURE_COUNT = CEPSTRUM_LENGTH + 2;

/** A floor under each band, so that digital silence resembles a quiet room. */
const BAND_FLOOR_BELOW_PEAK_DB = 60;

/** A cepstrum hardly varies over one sustained sound, and dividing by less would amplify its noise. */
const MIN_DEVIATION = 4;

/** Levels further below the peak, or further above the noise floor, say nothing more about the sound. */
const MAX_BELOW_PEAK_DB = 50;
const MAX_ABOVE_FLOOR_DB = 30;

/** Breath and reverberation are about this far below the peak, and belong to a pause. */
const BREATH_BELOW_PEAK_DB = 32;

/** The rise above breath or noise over which loudness goes from 0 to 1. */
const LOUDNESS_RANGE_DB = 12;

export interface FeatureFrame {
  /** FEATURE_COUNT values, each spread around 0 with a deviation of about 1. */
  features: number[];
  /** From 0 for silence to 1 for a sound as loud as speech. */
  loudness: number;
}

interface Distribution {
  mean: number;
  deviation: number;
}

const DCT_BASIS = Array.from({ length: CEPSTRUM_LENGTH }, (_row, order) =>
  Array.from({ length: MEL_BAND_COUNT }, (_column, band) =>
    Math.cos((Math.PI * order * (band + 0.5)) / MEL_BAND_COUNT),
  ),
);

/** Describes each frame independently of gain and microphone. Returns null without speech. */
export async function extractFeatureFrames(
  samples: Float32Array,
  scheduler: Scheduler,
): Promise<FeatureFrame[] | null> {
  const { bandPowers, levelsDb } = await computeMelSpectrogram(
    samples,
    scheduler,
  );
  const profile = estimateLevelProfile(levelsDb);
  if (!profile || !findSpeechFrames(levelsDb, profile, SPECTRUM_FRAME_MS)) {
    return null;
  }
  const floorPower = 10 ** ((profile.peakDb - BAND_FLOOR_BELOW_PEAK_DB) / 10);
  const silenceDb = getWeakThresholdDb(profile);
  const pauseDb = Math.max(silenceDb, profile.peakDb - BREATH_BELOW_PEAK_DB);

  const cepstra: number[][] = [];
  await scheduler.forEachIndex(levelsDb.length, frame => {
    cepstra.push(computeCepstrum(bandPowers, frame, floorPower));
  });
  // Statistics that included silence would depend on how much of it a recording has.
  const distributions = await measureDistributions(
    cepstra.filter((_, frame) => levelsDb[frame] > silenceDb),
    scheduler,
  );
  const frames: FeatureFrame[] = [];
  await scheduler.forEachIndex(levelsDb.length, frame => {
    frames.push({
      features: [
        ...standardizeCepstrum(cepstra[frame], distributions),
        ...describeLevel(levelsDb[frame], profile),
      ],
      loudness: getClampedRatio(levelsDb[frame] - pauseDb, LOUDNESS_RANGE_DB),
    });
  });
  return frames;
}

function computeCepstrum(
  bandPowers: Float32Array,
  frame: number,
  floorPower: number,
): number[] {
  const logPowers: number[] = [];
  for (let band = 0; band < MEL_BAND_COUNT; band++) {
    logPowers.push(
      Math.log(bandPowers[frame * MEL_BAND_COUNT + band] + floorPower),
    );
  }
  return DCT_BASIS.map(basis => computeDotProduct(basis, logPowers));
}

async function measureDistributions(
  cepstra: number[][],
  scheduler: Scheduler,
): Promise<Distribution[]> {
  const distributions: Distribution[] = [];
  await scheduler.forEachIndex(CEPSTRUM_LENGTH, order => {
    let sum = 0;
    let squareSum = 0;
    for (const cepstrum of cepstra) {
      sum += cepstrum[order];
      squareSum += cepstrum[order] * cepstrum[order];
    }
    const mean = sum / cepstra.length;
    const variance = squareSum / cepstra.length - mean * mean;
    const deviation = Math.sqrt(Math.max(variance, MIN_DEVIATION ** 2));
    distributions.push({ mean, deviation });
  });
  return distributions;
}

function standardizeCepstrum(
  cepstrum: number[],
  distributions: Distribution[],
): number[] {
  return distributions.map(
    ({ mean, deviation }, order) => (cepstrum[order] - mean) / deviation,
  );
}

/** Returns two values from -1 for silence to 1 for a loud sound. */
function describeLevel(
  levelDb: number,
  { peakDb, noiseFloorDb }: LevelProfile,
): number[] {
  return [
    1 - 2 * getClampedRatio(peakDb - levelDb, MAX_BELOW_PEAK_DB),
    2 * getClampedRatio(levelDb - noiseFloorDb, MAX_ABOVE_FLOOR_DB) - 1,
  ];
}

function getClampedRatio(valueDb: number, rangeDb: number): number {
  return Math.min(1, Math.max(0, valueDb / rangeDb));
}
