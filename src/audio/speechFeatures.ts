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
} from './speechActivity';

/** Energy and 9 cepstra. */
const CEPSTRUM_LENGTH = 10;

/** Order n has weight 1 / (1 + n × this), since fine detail describes the speaker more than the sound. */
const WEIGHT_DECAY_PER_ORDER = 0.3;

/** Order 0 is the energy, which follows stress and rhythm, where a learner differs most. */
const ENERGY_WEIGHT = 0.6;

/** Spectral change depends less on the speaker than the spectrum does. */
const DELTA_WEIGHT = 1.4;

/** A floor under each band, so that digital silence resembles a quiet room. */
const BAND_FLOOR_BELOW_PEAK_DB = 55;

/** Breath and reverberation are about this far below the peak, and belong to a pause. */
const BREATH_BELOW_PEAK_DB = 32;

/** The rise above breath or noise over which loudness goes from 0 to 1. */
const LOUDNESS_RANGE_DB = 12;

export interface SpeechFrame {
  /** A unit vector of normalized cepstra and their deltas. */
  features: number[];
  /** From 0 for silence to 1 for certain speech. */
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

const CEPSTRUM_WEIGHTS = DCT_BASIS.map((_, order) =>
  order === 0 ? ENERGY_WEIGHT : 1 / (1 + order * WEIGHT_DECAY_PER_ORDER),
);
const FEATURE_WEIGHTS = [
  ...CEPSTRUM_WEIGHTS,
  ...CEPSTRUM_WEIGHTS.map(weight => weight * DELTA_WEIGHT),
];

/** Describes each frame independently of gain, microphone and voice. Returns null without speech. */
export async function extractSpeechFrames(
  samples: Float32Array,
  scheduler: Scheduler,
): Promise<SpeechFrame[] | null> {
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
  const frames: SpeechFrame[] = [];
  await scheduler.forEachIndex(levelsDb.length, frame => {
    const loudness = (levelsDb[frame] - pauseDb) / LOUDNESS_RANGE_DB;
    frames.push({
      features: [...cepstra[frame], ...computeDeltas(cepstra, frame)],
      loudness: Math.min(1, Math.max(0, loudness)),
    });
  });

  // Statistics that included silence would depend on how much of it a recording has.
  const distributions = await measureDistributions(
    frames.filter((_, frame) => levelsDb[frame] > silenceDb),
    scheduler,
  );
  await scheduler.forEachIndex(frames.length, frame => {
    frames[frame].features = normalizeFeatures(
      frames[frame].features,
      distributions,
    );
  });
  return frames;
}

export function computeDotProduct(first: number[], second: number[]): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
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

function computeDeltas(cepstra: number[][], frame: number): number[] {
  const previous = cepstra[Math.max(frame - 1, 0)];
  const next = cepstra[Math.min(frame + 1, cepstra.length - 1)];
  return next.map((value, order) => value - previous[order]);
}

async function measureDistributions(
  frames: SpeechFrame[],
  scheduler: Scheduler,
): Promise<Distribution[]> {
  const distributions: Distribution[] = [];
  await scheduler.forEachIndex(FEATURE_WEIGHTS.length, dimension => {
    let sum = 0;
    let squareSum = 0;
    for (const { features } of frames) {
      sum += features[dimension];
      squareSum += features[dimension] * features[dimension];
    }
    const mean = sum / frames.length;
    // `|| 1` avoids a division by 0 for a constant dimension.
    const deviation = Math.sqrt(squareSum / frames.length - mean * mean) || 1;
    distributions.push({ mean, deviation });
  });
  return distributions;
}

function normalizeFeatures(
  features: number[],
  distributions: Distribution[],
): number[] {
  const scores = features.map((value, dimension) => {
    const { mean, deviation } = distributions[dimension];
    return (FEATURE_WEIGHTS[dimension] * (value - mean)) / deviation;
  });
  const norm = Math.sqrt(computeDotProduct(scores, scores)) || 1;
  return scores.map(score => score / norm);
}
