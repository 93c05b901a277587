import { ANALYSIS_SAMPLE_RATE } from '../types/audio';

const SAMPLES_PER_MS = ANALYSIS_SAMPLE_RATE / 1000;

export function convertMsToSamples(timeMs: number): number {
  return Math.round(timeMs * SAMPLES_PER_MS);
}

export function convertSamplesToMs(sampleCount: number): number {
  return Math.round(sampleCount / SAMPLES_PER_MS);
}
