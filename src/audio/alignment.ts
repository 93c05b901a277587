import type { MatchQuality, TimedWord } from '../types/audio';
import { findAlignmentPath, type PathPoint } from './alignmentPath';
import { createStates, getFrameCost, type State } from './alignmentStates';
import { getMean } from './arrays';
import { encodeFrames, type SpeechFrame } from './frameEncoder';
import weights from './frameEncoderWeights.json';
import { SPECTRUM_FRAME_MS } from './melSpectrogram';
import {
  extractReferenceFeatures,
  type WordReference,
} from './referenceFeatures';
import { convertSamplesToMs } from './sampleTime';
import { createScheduler } from './scheduler';
import { extractFeatureFrames } from './speechFeatures';

/** Limits on the mean cost of a frame of speech. Between them the match is approximate. */
const MAX_ALIGNED_COST = 0.42;
const MIN_MISMATCH_COST = 0.47;

/** The mean cost of a word or two varies widely, so a mismatch needs more evidence. */
const MAX_SHORT_REFERENCE_MS = 1000;
const MIN_SHORT_MISMATCH_COST = 0.59;

export interface EncodedReference {
  words: TimedWord[];
  states: State[];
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
  const scheduler = createScheduler();
  const encoded = await encodeReference(reference, scheduler);
  return encoded && alignRecording(encoded, recordingSamples, scheduler);
}

/** The half of alignWords that depends only on the reference, for callers that reuse it. */
export async function encodeReference(
  reference: WordReference,
  scheduler = createScheduler(),
): Promise<EncodedReference | null> {
  const features = await extractReferenceFeatures(reference, scheduler);
  if (!features) {
    return null;
  }
  const frames = await encodeFrames(weights, features.frames, scheduler);
  return {
    words: reference.words,
    states: await createStates(frames, features.wordRanges, scheduler),
  };
}

/** The other half of alignWords. Returns null when the recording has no speech. */
export async function alignRecording(
  reference: EncodedReference,
  recordingSamples: Float32Array,
  scheduler = createScheduler(),
): Promise<WordAlignment | null> {
  const features = await extractFeatureFrames(recordingSamples, scheduler);
  if (!features) {
    return null;
  }
  const frames = await encodeFrames(weights, features, scheduler);
  const path = await findAlignmentPath(
    reference.states,
    frames.length,
    (state, frame) => getFrameCost(state, frames[frame]),
    scheduler,
  );
  const durationMs = convertSamplesToMs(recordingSamples.length);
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

function readWordTimings(
  referenceWords: TimedWord[],
  path: PathPoint[],
  durationMs: number,
): TimedWord[] {
  const words: TimedWord[] = [];
  path.forEach(({ state }, frame) => {
    if (state.kind === 'word') {
      const { wordIndex } = state;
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

/** Leaves out silent pauses and step costs, since padding and pace say nothing about the text. */
function measureMeanCost(path: PathPoint[], frames: SpeechFrame[]): number {
  const spokenPoints = path.filter(
    ({ state }, frame) => state.kind === 'word' || frames[frame].loudness > 0.5,
  );
  return getMean(spokenPoints.map(({ frameCost }) => frameCost));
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
