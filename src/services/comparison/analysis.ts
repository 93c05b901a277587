import {
  alignRecording,
  encodeReference,
  type EncodedReference,
} from '../../audio/alignment';
import { compareIntonation, type WordIntonation } from '../../audio/intonation';
import { findObservation, type Observation } from '../../audio/observation';
import { trackPitch } from '../../audio/pitch';
import { createPromiseCache } from '../../cache/promiseCache';
import {
  MAX_WHOLE_DECODE_MS,
  type TimedWord,
  type TimeRange,
} from '../../types/audio';
import { decodeForAnalysis } from '../audioFiles';
import type { ServiceContext } from '../context';
import { getExcerptRange, type Excerpt } from '../playback/programs';

const CACHE_CAPACITY = 40;
/** About 1 MB for each minute. A learner compares many takes with the same few exemplars. */
const CACHED_EXEMPLAR_COUNT = 4;

export type Analysis =
  | {
      status: 'compared';
      /** The ranges are positions in the two files. */
      words: WordIntonation[];
      observation: Observation | null;
    }
  | { status: 'no_speech' | 'mismatch' | 'too_long' };

interface ExemplarAnalysis {
  reference: EncodedReference;
  pitchHz: Float32Array;
}

// Audio files never change and their paths are unique, so entries never go stale.
const loadPitch = createPromiseCache<Float32Array>({
  maxCount: CACHE_CAPACITY,
});
const loadExemplar = createPromiseCache<ExemplarAnalysis | null>({
  maxCount: CACHED_EXEMPLAR_COUNT,
});
const loadAnalysis = createPromiseCache<Analysis>({ maxCount: CACHE_CAPACITY });

function getExcerptKey(excerpt: Excerpt): string {
  const { startMs, endMs } = getExcerptRange(excerpt);
  return `${excerpt.audio.filePath} ${startMs} ${endMs}`;
}

export function shiftRange<T extends TimeRange>(range: T, offsetMs: number): T {
  return {
    ...range,
    startMs: range.startMs + offsetMs,
    endMs: range.endMs + offsetMs,
  };
}

/** Returns the words whose middle lies in the excerpt. */
export function listExcerptWords<T extends TimedWord>(
  excerpt: Excerpt,
  words: T[],
): T[] {
  const range = getExcerptRange(excerpt);
  return words.filter(({ startMs, endMs }) => {
    const middleMs = (startMs + endMs) / 2;
    return middleMs >= range.startMs && middleMs <= range.endMs;
  });
}

export function getWordsPerMinute(wordRanges: TimeRange[]): number {
  const spanMs =
    wordRanges[wordRanges.length - 1].endMs - wordRanges[0].startMs;
  return Math.round((wordRanges.length * 60 * 1000) / Math.max(1, spanMs));
}

function decodeExcerpt(
  context: ServiceContext,
  excerpt: Excerpt,
): Promise<Float32Array> {
  const path = context.store.resolvePath(excerpt.audio.filePath);
  return decodeForAnalysis(context, path, getExcerptRange(excerpt));
}

function getPitch(
  excerpt: Excerpt,
  samples: Float32Array,
): Promise<Float32Array> {
  return loadPitch(getExcerptKey(excerpt), () => trackPitch(samples));
}

/** Returns null when the exemplar has no speech. The times of the result are relative to the excerpt. */
function analyzeExemplar(
  context: ServiceContext,
  exemplar: Excerpt,
  exemplarWords: TimedWord[],
): Promise<ExemplarAnalysis | null> {
  const key = JSON.stringify([getExcerptKey(exemplar), exemplarWords]);
  return loadExemplar(key, async () => {
    const { startMs } = getExcerptRange(exemplar);
    const samples = await decodeExcerpt(context, exemplar);
    const words = exemplarWords.map(word => shiftRange(word, -startMs));
    const reference = await encodeReference({ samples, words });
    return (
      reference && { reference, pitchHz: await getPitch(exemplar, samples) }
    );
  });
}

async function computeAnalysis(
  context: ServiceContext,
  take: Excerpt,
  exemplar: Excerpt,
  exemplarWords: TimedWord[],
): Promise<Analysis> {
  const takeRange = getExcerptRange(take);
  const exemplarRange = getExcerptRange(exemplar);
  const isTooLong = [takeRange, exemplarRange].some(
    ({ startMs, endMs }) => endMs - startMs > MAX_WHOLE_DECODE_MS,
  );
  if (isTooLong) {
    return { status: 'too_long' };
  }

  const exemplarAnalysis = await analyzeExemplar(
    context,
    exemplar,
    exemplarWords,
  );
  if (!exemplarAnalysis) {
    return { status: 'no_speech' };
  }
  const { reference, pitchHz } = exemplarAnalysis;
  const takeSamples = await decodeExcerpt(context, take);
  const alignment = await alignRecording(reference, takeSamples);
  if (!alignment) {
    return { status: 'no_speech' };
  }
  if (alignment.matchQuality === 'mismatch') {
    return { status: 'mismatch' };
  }

  const words = compareIntonation(
    { pitchHz, words: reference.words },
    { pitchHz: await getPitch(take, takeSamples), words: alignment.words },
  );
  return {
    status: 'compared',
    observation:
      alignment.matchQuality === 'aligned' ? findObservation(words) : null,
    words: words.map(word => ({
      ...word,
      takeRange: shiftRange(word.takeRange, takeRange.startMs),
      exemplarRange: shiftRange(word.exemplarRange, exemplarRange.startMs),
    })),
  };
}

/** Compares the melodies word by word. `exemplarWords` are the words of the excerpt, timed in its file. */
export function analyzeComparison(
  context: ServiceContext,
  take: Excerpt,
  exemplar: Excerpt,
  exemplarWords: TimedWord[],
): Promise<Analysis> {
  const key = JSON.stringify([
    getExcerptKey(take),
    getExcerptKey(exemplar),
    exemplarWords,
  ]);
  return loadAnalysis(key, () =>
    computeAnalysis(context, take, exemplar, exemplarWords),
  );
}
