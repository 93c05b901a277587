import FFT from 'fft.js';
import { ANALYSIS_SAMPLE_RATE } from '../types/audio';
import { convertPowerToDb } from './levels';
import type { Scheduler } from './scheduler';

/** Frame i describes the audio from i × SPECTRUM_FRAME_MS to the next frame. */
export const SPECTRUM_FRAME_MS = 20;
export const MEL_BAND_COUNT = 24;

const WINDOW_MS = 25;
const FFT_SIZE = 512;

/** Below this band lies hum; above it, lossy encoders and resamplers cut off. */
const MIN_FREQUENCY_HZ = 100;
const MAX_FREQUENCY_HZ = 7000;

/** Float files may exceed full scale, but a larger sample is corrupt and would overflow. */
const MAX_AMPLITUDE = 1e6;

const HOP_LENGTH = (ANALYSIS_SAMPLE_RATE * SPECTRUM_FRAME_MS) / 1000;
const WINDOW_LENGTH = (ANALYSIS_SAMPLE_RATE * WINDOW_MS) / 1000;

export interface MelSpectrogram {
  /** MEL_BAND_COUNT powers for each frame. */
  bandPowers: Float32Array;
  /** The level of each frame, with an arbitrary offset from dBFS. */
  levelsDb: Float32Array;
}

interface MelFilter {
  firstBin: number;
  weights: number[];
}

const HAMMING_WINDOW = Array.from(
  { length: WINDOW_LENGTH },
  (_, index) =>
    0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (WINDOW_LENGTH - 1)),
);

const MEL_FILTERS = Array.from({ length: MEL_BAND_COUNT }, (_, band) =>
  createMelFilter(band),
);

export async function computeMelSpectrogram(
  samples: Float32Array,
  scheduler: Scheduler,
): Promise<MelSpectrogram> {
  const frameCount = Math.ceil(samples.length / HOP_LENGTH);
  const bandPowers = new Float32Array(frameCount * MEL_BAND_COUNT);
  const levelsDb = new Float32Array(frameCount);
  const fft = new FFT(FFT_SIZE);
  const input = new Array<number>(FFT_SIZE).fill(0);
  const spectrum: number[] = fft.createComplexArray();

  await scheduler.forEachIndex(frameCount, frame => {
    copyWindow(samples, frame, input);
    fft.realTransform(spectrum, input);
    let totalPower = 0;
    for (let band = 0; band < MEL_BAND_COUNT; band++) {
      const power = sumBandPower(spectrum, MEL_FILTERS[band]);
      bandPowers[frame * MEL_BAND_COUNT + band] = power;
      totalPower += power;
    }
    levelsDb[frame] = convertPowerToDb(totalPower);
  });
  return { bandPowers, levelsDb };
}

function copyWindow(
  samples: Float32Array,
  frame: number,
  output: number[],
): void {
  const start = frame * HOP_LENGTH - (WINDOW_LENGTH - HOP_LENGTH) / 2;
  for (let index = 0; index < WINDOW_LENGTH; index++) {
    const sample = samples[start + index];
    // The test also fails for NaN, and beyond either end of samples.
    const isValid = sample > -MAX_AMPLITUDE && sample < MAX_AMPLITUDE;
    output[index] = isValid ? sample * HAMMING_WINDOW[index] : 0;
  }
}

/** spectrum interleaves the real and imaginary part of each bin. */
function sumBandPower(
  spectrum: number[],
  { firstBin, weights }: MelFilter,
): number {
  let power = 0;
  for (let index = 0; index < weights.length; index++) {
    const real = spectrum[2 * (firstBin + index)];
    const imaginary = spectrum[2 * (firstBin + index) + 1];
    power += weights[index] * (real * real + imaginary * imaginary);
  }
  return power;
}

/** A triangle that peaks at the band's center and reaches 0 at its neighbors' centers. */
function createMelFilter(band: number): MelFilter {
  const [low, center, high] = [band, band + 1, band + 2].map(getBandEdgeBin);
  const firstBin = Math.ceil(low);
  const weights: number[] = [];
  for (let bin = firstBin; bin < high; bin++) {
    weights.push(
      Math.min((bin - low) / (center - low), (high - bin) / (high - center)),
    );
  }
  return { firstBin, weights };
}

/** The edges are evenly spaced on the mel scale, which is proportional to log(700 + Hz). */
function getBandEdgeBin(edgeIndex: number): number {
  const ratio = (700 + MAX_FREQUENCY_HZ) / (700 + MIN_FREQUENCY_HZ);
  const frequencyHz =
    (700 + MIN_FREQUENCY_HZ) * ratio ** (edgeIndex / (MEL_BAND_COUNT + 1)) -
    700;
  return (frequencyHz * FFT_SIZE) / ANALYSIS_SAMPLE_RATE;
}
