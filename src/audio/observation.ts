import type { TimeRange } from '../types/audio';
import { getMean, getPercentile } from './arrays';
import type { Contour, WordIntonation } from './intonation';

/** Both voices must move at least this far, in opposite directions, for a listener to hear it. */
const MIN_MOVEMENT_SEMITONES = 2;

/** Contours nearer than this at most of their points draw as one line. */
const MAX_COINCIDENT_SEMITONES = 0.5;

/** About 120 ms of voicing. A shorter movement is mostly the effect of its consonants. */
const MIN_VOICED_POINT_COUNT = 6;

/** Well above the closure of a stop consonant plus the error of two word boundaries. */
const MIN_EXTRA_PAUSE_MS = 350;

/** Where the exemplar leaves a longer gap, a pause is not extra. */
const MAX_EXEMPLAR_GAP_MS = 150;

/** Relative to the take's own pace, so that slow speech does not make every word long. */
const MIN_LONGER_WORD_RATIO = 2;

/** The extra length must include voicing, or it may be a breath after the word. */
const MIN_EXTRA_VOICED_MS = 120;

const MIN_PACE_RATIO = 1.5;

/** A ratio between short durations can come from the error of the word boundaries alone. */
const MIN_DURATION_DIFFERENCE_MS = 300;

export type Observation =
  | {
      kind: 'pitch_direction';
      wordIndex: number;
      takeDirection: 'rise' | 'fall';
    }
  | { kind: 'longer_word'; wordIndex: number }
  /** wordIndex is the word after the pause. */
  | { kind: 'extra_pause'; wordIndex: number }
  | { kind: 'pace'; direction: 'slower' | 'faster' };

/** Returns the most specific large difference between the take and the exemplar, if any. */
export function findObservation(words: WordIntonation[]): Observation | null {
  if (words.length === 0) {
    return null;
  }
  return (
    findOppositePitch(words) ??
    findExtraPause(words) ??
    findLongerWord(words) ??
    findPaceDifference(words)
  );
}

function findOppositePitch(words: WordIntonation[]): Observation | null {
  const wordIndex = findLargestIndex(
    words.map(word => {
      const take = measureMovement(word.takeSemitones);
      const exemplar = measureMovement(word.exemplarSemitones);
      return take * exemplar < 0 && !doContoursCoincide(word)
        ? Math.min(Math.abs(take), Math.abs(exemplar))
        : 0;
    }),
    MIN_MOVEMENT_SEMITONES,
  );
  if (wordIndex === null) {
    return null;
  }
  const isRise = measureMovement(words[wordIndex].takeSemitones) > 0;
  return {
    kind: 'pitch_direction',
    wordIndex,
    takeDirection: isRise ? 'rise' : 'fall',
  };
}

/** Equal melodies can measure as opposite movements, when a shifted boundary adds or drops a fragment of one. */
function doContoursCoincide({
  takeSemitones,
  exemplarSemitones,
}: WordIntonation): boolean {
  const distances = takeSemitones.flatMap((takePoint, index) => {
    const exemplarPoint = exemplarSemitones[index];
    return takePoint === null || exemplarPoint === null
      ? []
      : Math.abs(takePoint - exemplarPoint);
  });
  return getPercentile(distances, 50) < MAX_COINCIDENT_SEMITONES;
}

/** Returns the semitones from the first third of the voiced points to the last third. */
function measureMovement(contour: Contour): number {
  const points = contour.filter(point => point !== null);
  if (points.length < MIN_VOICED_POINT_COUNT) {
    return 0;
  }
  const count = Math.floor(points.length / 3);
  return getMean(points.slice(-count)) - getMean(points.slice(0, count));
}

function findExtraPause(words: WordIntonation[]): Observation | null {
  const wordIndex = findLargestIndex(
    words.map((word, index) => {
      if (index === 0) {
        return 0;
      }
      const previous = words[index - 1];
      const takeGapMs = word.takeRange.startMs - previous.takeRange.endMs;
      const exemplarGapMs =
        word.exemplarRange.startMs - previous.exemplarRange.endMs;
      return exemplarGapMs > MAX_EXEMPLAR_GAP_MS
        ? 0
        : takeGapMs - exemplarGapMs;
    }),
    MIN_EXTRA_PAUSE_MS,
  );
  return wordIndex === null ? null : { kind: 'extra_pause', wordIndex };
}

function findLongerWord(words: WordIntonation[]): Observation | null {
  const ratios = words.map(
    word =>
      getDurationMs(word.takeRange) /
      Math.max(1, getDurationMs(word.exemplarRange)),
  );
  const paceRatio = Math.max(1, getPercentile(ratios, 50));
  const wordIndex = findLargestIndex(
    words.map((word, index) => {
      const extraVoicedMs =
        getVoicedMs(word.takeRange, word.takeSemitones) -
        getVoicedMs(word.exemplarRange, word.exemplarSemitones);
      const isLonger =
        ratios[index] >= MIN_LONGER_WORD_RATIO * paceRatio &&
        extraVoicedMs >= MIN_EXTRA_VOICED_MS;
      const expectedMs = paceRatio * getDurationMs(word.exemplarRange);
      return isLonger ? getDurationMs(word.takeRange) - expectedMs : 0;
    }),
    MIN_DURATION_DIFFERENCE_MS,
  );
  return wordIndex === null ? null : { kind: 'longer_word', wordIndex };
}

function findPaceDifference(words: WordIntonation[]): Observation | null {
  const first = words[0];
  const last = words[words.length - 1];
  const takeMs = last.takeRange.endMs - first.takeRange.startMs;
  const exemplarMs = last.exemplarRange.endMs - first.exemplarRange.startMs;
  const longerMs = Math.max(takeMs, exemplarMs);
  const shorterMs = Math.min(takeMs, exemplarMs);
  if (
    longerMs < MIN_PACE_RATIO * shorterMs ||
    longerMs - shorterMs < MIN_DURATION_DIFFERENCE_MS
  ) {
    return null;
  }
  return { kind: 'pace', direction: takeMs > exemplarMs ? 'slower' : 'faster' };
}

function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

function getVoicedMs(range: TimeRange, contour: Contour): number {
  const voicedCount = contour.filter(point => point !== null).length;
  return (getDurationMs(range) * voicedCount) / contour.length;
}

/** Returns the index of the largest value, or null when it is below minValue. */
function findLargestIndex(values: number[], minValue: number): number | null {
  const largest = Math.max(...values);
  return largest >= minValue ? values.indexOf(largest) : null;
}
