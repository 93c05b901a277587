import type { TimedWord } from '../types/audio';
import { concatenateArrays } from './arrays';
import { SPECTRUM_FRAME_MS } from './melSpectrogram';
import { convertMsToSamples } from './sampleTime';
import type { Scheduler } from './scheduler';
import type { FrameRange } from './speechActivity';
import { extractFeatureFrames, type FeatureFrame } from './speechFeatures';

/** Audio kept around the reference words: it gives their noise floor, and any sound that their timings exclude. */
const MARGIN_MS = 1500;

/** Silence added around that audio, since a one-word clip has no noise floor of its own. */
const PADDING_MS = 100;

/** Speech whose word timings are known. */
export interface WordReference {
  samples: Float32Array;
  words: TimedWord[];
}

export interface ReferenceFeatures {
  frames: FeatureFrame[];
  /** At least one frame for each word, even for a word of no duration. */
  wordRanges: FrameRange[];
}

/** Describes the part of the reference that its words cover. Returns null without speech or usable timings. */
export async function extractReferenceFeatures(
  reference: WordReference,
  scheduler: Scheduler,
): Promise<ReferenceFeatures | null> {
  if (!hasUsableWords(reference)) {
    return null;
  }
  const { samples, words } = reference;
  const startFrame = Math.max(
    0,
    convertMsToFrames(words[0].startMs - MARGIN_MS),
  );
  const excerpt = samples.subarray(
    convertMsToSamples(startFrame * SPECTRUM_FRAME_MS),
    convertMsToSamples(words[words.length - 1].endMs + MARGIN_MS),
  );
  const padding = new Float32Array(convertMsToSamples(PADDING_MS));
  const firstFrame = startFrame - convertMsToFrames(PADDING_MS);
  const frames = await extractFeatureFrames(
    concatenateArrays([padding, excerpt, padding]),
    scheduler,
  );
  if (!frames) {
    return null;
  }
  const wordRanges = words.map(({ startMs, endMs }) => {
    const start = Math.min(
      Math.max(0, convertMsToFrames(startMs) - firstFrame),
      frames.length - 1,
    );
    const end = Math.max(start + 1, convertMsToFrames(endMs) - firstFrame);
    return { start, end: Math.min(end, frames.length) };
  });
  return { frames, wordRanges };
}

function hasUsableWords({ samples, words }: WordReference): boolean {
  return (
    samples.length > 0 &&
    words.length > 0 &&
    words.every(({ startMs, endMs }) => Number.isFinite(startMs + endMs))
  );
}

function convertMsToFrames(timeMs: number): number {
  return Math.round(timeMs / SPECTRUM_FRAME_MS);
}
