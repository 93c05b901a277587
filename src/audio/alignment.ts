import type { MatchQuality, TimedWord } from '../types/audio';
import { findAlignmentPath, type PathPoint } from './alignmentPath';
import { getMean } from './arrays';
import { SPECTRUM_FRAME_MS } from './melSpectrogram';
import { convertMsToSamples, convertSamplesToMs } from './sampleTime';
import { createScheduler, type Scheduler } from './scheduler';
import { extractSpeechFrames, type SpeechFrame } from './speechFeatures';

/** Limits on the mean path cost per frame of speech. Between them the match is approximate. */
const MAX_ALIGNED_COST = 0.59;
const MIN_MISMATCH_COST = 0.65;

/** Audio kept around the reference words, from which their noise floor is estimated. */
const REFERENCE_MARGIN_MS = 200;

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
  const referenceWords = await extractWordFrames(reference, scheduler);
  const frames =
    referenceWords && (await extractSpeechFrames(recordingSamples, scheduler));
  if (!referenceWords || !frames) {
    return null;
  }
  const durationMs = convertSamplesToMs(recordingSamples.length);
  const path = await findAlignmentPath(referenceWords, frames, scheduler);
  if (!path) {
    return {
      words: spreadWordsEvenly(reference.words, durationMs),
      matchQuality: 'mismatch',
    };
  }
  return {
    words: readWordTimings(reference.words, path, durationMs),
    matchQuality: classifyMatch(path, frames),
  };
}

function hasUsableWords({ samples, words }: WordReference): boolean {
  return (
    samples.length > 0 &&
    words.length > 0 &&
    words.every(({ startMs, endMs }) => Number.isFinite(startMs + endMs))
  );
}

/** Returns the frames of each word: at least one, even for a word of no duration. */
async function extractWordFrames(
  { samples, words }: WordReference,
  scheduler: Scheduler,
): Promise<SpeechFrame[][] | null> {
  const firstFrame = Math.max(
    0,
    convertMsToFrames(words[0].startMs - REFERENCE_MARGIN_MS),
  );
  const frames = await extractSpeechFrames(
    samples.subarray(
      convertMsToSamples(firstFrame * SPECTRUM_FRAME_MS),
      convertMsToSamples(words[words.length - 1].endMs + REFERENCE_MARGIN_MS),
    ),
    scheduler,
  );
  if (!frames) {
    return null;
  }
  return words.map(({ startMs, endMs }) => {
    const start = Math.min(
      Math.max(0, convertMsToFrames(startMs) - firstFrame),
      frames.length - 1,
    );
    const end = Math.max(start + 1, convertMsToFrames(endMs) - firstFrame);
    return frames.slice(start, end);
  });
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
function classifyMatch(path: PathPoint[], frames: SpeechFrame[]): MatchQuality {
  const meanCost = getMean(
    path
      .filter(
        ({ wordIndex }, frame) =>
          wordIndex !== null || frames[frame].loudness > 0.5,
      )
      .map(({ cost }) => cost),
  );
  if (meanCost < MAX_ALIGNED_COST) {
    return 'aligned';
  }
  return meanCost > MIN_MISMATCH_COST ? 'mismatch' : 'approximate';
}
