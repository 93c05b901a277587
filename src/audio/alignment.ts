import type { MatchQuality, TimedWord } from '../types/audio';
import { findAlignmentPath, type PathPoint } from './alignmentPath';
import { concatenateArrays, getMean } from './arrays';
import { SPECTRUM_FRAME_MS } from './melSpectrogram';
import { convertMsToSamples, convertSamplesToMs } from './sampleTime';
import { createScheduler, type Scheduler } from './scheduler';
import { extractSpeechFrames, type SpeechFrame } from './speechFeatures';

/** Limits on the mean path cost per frame of speech. Between them the match is approximate. */
const MAX_ALIGNED_COST = 0.645;
const MIN_MISMATCH_COST = 0.7;

/** The mean cost of a word or two varies widely, so a mismatch needs more evidence. */
const MAX_SHORT_REFERENCE_MS = 1000;
const MIN_SHORT_MISMATCH_COST = 0.8;

/** Audio kept around the reference words, from which their noise floor is estimated. */
const REFERENCE_MARGIN_MS = 200;

/** Silence added around that audio, since a one-word clip has no noise floor of its own. */
const REFERENCE_PADDING_MS = 100;

/** Speech whose word timings are known. */
export interface WordReference {
  samples: Float32Array;
  words: TimedWord[];
}

export interface WordAlignment {
  /** One word for each reference word, in order and not overlapping. */
  words: TimedWord[];
  matchQuality: MatchQuality;
}

interface ReferenceFrames {
  /** At least one frame for each word, even for a word of no duration. */
  words: SpeechFrame[][];
  /** The frames before each word, and then those after the last. */
  gaps: SpeechFrame[][];
}

/**
 * Finds the reference's words in another recording of the same text. The words
 * may cover only a part of the reference's samples. Returns null when either
 * side has no speech or the word timings are unusable.
 */
export async function alignWords(
  reference: WordReference,
  recordingSamples: Float32Array,
): Promise<WordAlignment | null> {
  if (!hasUsableWords(reference)) {
    return null;
  }
  const scheduler = createScheduler();
  const referenceFrames = await extractReferenceFrames(reference, scheduler);
  const frames =
    referenceFrames && (await extractSpeechFrames(recordingSamples, scheduler));
  if (!referenceFrames || !frames) {
    return null;
  }
  const durationMs = convertSamplesToMs(recordingSamples.length);
  const path = await findAlignmentPath(
    referenceFrames.words,
    frames,
    scheduler,
    referenceFrames.gaps,
  );
  if (!path) {
    return {
      words: spreadWordsEvenly(reference.words, durationMs),
      matchQuality: 'mismatch',
    };
  }
  return {
    words: readWordTimings(reference.words, path, durationMs),
    matchQuality: classifyMatch(measureMeanCost(path, frames), reference.words),
  };
}

function hasUsableWords({ samples, words }: WordReference): boolean {
  return (
    samples.length > 0 &&
    words.length > 0 &&
    words.every(({ startMs, endMs }) => Number.isFinite(startMs + endMs))
  );
}

async function extractReferenceFrames(
  { samples, words }: WordReference,
  scheduler: Scheduler,
): Promise<ReferenceFrames | null> {
  const startFrame = Math.max(
    0,
    convertMsToFrames(words[0].startMs - REFERENCE_MARGIN_MS),
  );
  const excerpt = samples.subarray(
    convertMsToSamples(startFrame * SPECTRUM_FRAME_MS),
    convertMsToSamples(words[words.length - 1].endMs + REFERENCE_MARGIN_MS),
  );
  const padding = new Float32Array(convertMsToSamples(REFERENCE_PADDING_MS));
  const firstFrame = startFrame - convertMsToFrames(REFERENCE_PADDING_MS);
  const frames = await extractSpeechFrames(
    concatenateArrays([padding, excerpt, padding]),
    scheduler,
  );
  if (!frames) {
    return null;
  }
  const ranges = words.map(({ startMs, endMs }) => {
    const start = Math.min(
      Math.max(0, convertMsToFrames(startMs) - firstFrame),
      frames.length - 1,
    );
    const end = Math.max(start + 1, convertMsToFrames(endMs) - firstFrame);
    return { start, end };
  });
  return {
    words: ranges.map(({ start, end }) => frames.slice(start, end)),
    gaps: [0, ...ranges.map(({ end }) => end)].map((start, index) =>
      frames.slice(start, ranges[index]?.start),
    ),
  };
}

function convertMsToFrames(timeMs: number): number {
  return Math.round(timeMs / SPECTRUM_FRAME_MS);
}

function readWordTimings(
  referenceWords: TimedWord[],
  path: PathPoint[],
  durationMs: number,
): TimedWord[] {
  const words: TimedWord[] = [];
  path.forEach(({ wordIndex }, frame) => {
    if (wordIndex !== null) {
      const startMs = frame * SPECTRUM_FRAME_MS;
      const endMs = Math.min(startMs + SPECTRUM_FRAME_MS, durationMs);
      words[wordIndex] ??= {
        text: referenceWords[wordIndex].text,
        startMs,
        endMs,
      };
      words[wordIndex].endMs = endMs;
    }
  });
  return words;
}

function spreadWordsEvenly(
  words: TimedWord[],
  durationMs: number,
): TimedWord[] {
  return words.map(({ text }, index) => ({
    text,
    startMs: Math.round((index * durationMs) / words.length),
    endMs: Math.round(((index + 1) * durationMs) / words.length),
  }));
}

/** Silent pauses are left out, so that padding does not improve the match. */
function measureMeanCost(path: PathPoint[], frames: SpeechFrame[]): number {
  const spokenPoints = path.filter(
    ({ wordIndex }, frame) =>
      wordIndex !== null || frames[frame].loudness > 0.5,
  );
  return getMean(spokenPoints.map(({ cost }) => cost));
}

function classifyMatch(meanCost: number, words: TimedWord[]): MatchQuality {
  if (meanCost < MAX_ALIGNED_COST) {
    return 'aligned';
  }
  const isShort =
    words[words.length - 1].endMs - words[0].startMs < MAX_SHORT_REFERENCE_MS;
  const mismatchCost = isShort ? MIN_SHORT_MISMATCH_COST : MIN_MISMATCH_COST;
  return meanCost > mismatchCost ? 'mismatch' : 'approximate';
}
