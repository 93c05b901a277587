import { LEVEL_FRAME_MS, measureFrameLevels } from '../../src/audio/levels';
import { splitWords } from '../../src/text/tokens';
import { divideTimeRange } from '../../src/text/wordTiming';
import type { TimedWord, TimeRange } from '../../src/types/audio';

const MIN_SPEECH_DB = -55;
const SPEECH_BELOW_PEAK_DB = 30;
/** A shorter silence is the closure of a stop consonant. */
const MIN_PAUSE_MS = 150;
/** A pause moves this far to follow a punctuation mark. */
const PUNCTUATION_BONUS_MS = 800;

function findPhrases(samples: Float32Array): TimeRange[] {
  const levelsDb = measureFrameLevels(samples);
  const thresholdDb = Math.max(
    MIN_SPEECH_DB,
    Math.max(...levelsDb) - SPEECH_BELOW_PEAK_DB,
  );
  const phrases: TimeRange[] = [];
  levelsDb.forEach((levelDb, frame) => {
    if (levelDb < thresholdDb) {
      return;
    }
    const startMs = frame * LEVEL_FRAME_MS;
    const endMs = startMs + LEVEL_FRAME_MS;
    const previous = phrases.at(-1);
    if (previous && startMs - previous.endMs < MIN_PAUSE_MS) {
      previous.endMs = endMs;
    } else {
      phrases.push({ startMs, endMs });
    }
  });
  return phrases;
}

function sumDurations(ranges: TimeRange[]): number {
  return ranges.reduce((sum, range) => sum + range.endMs - range.startMs, 0);
}

/** Returns the index from 1 to `length - 1` with the highest score. */
function findBestSplit(
  length: number,
  getScore: (index: number) => number,
): number {
  const scores = Array.from({ length: length - 1 }, (_, index) =>
    getScore(index + 1),
  );
  return scores.indexOf(Math.max(...scores)) + 1;
}

/** Splits at the longest pause, giving each side its share of the letters, and recurses. */
function spreadOverPhrases(words: string[], phrases: TimeRange[]): TimedWord[] {
  if (words.length === 1 || phrases.length === 1) {
    const { endMs } = phrases[phrases.length - 1];
    return divideTimeRange({ startMs: phrases[0].startMs, endMs }, words);
  }
  const phraseIndex = findBestSplit(
    phrases.length,
    index => phrases[index].startMs - phrases[index - 1].endMs,
  );
  const firstPhrases = phrases.slice(0, phraseIndex);
  const evenWords = divideTimeRange(
    { startMs: 0, endMs: sumDurations(phrases) },
    words,
  );
  const wordIndex = findBestSplit(
    words.length,
    index =>
      (/[.,;:?!]$/.test(words[index - 1]) ? PUNCTUATION_BONUS_MS : 0) -
      Math.abs(evenWords[index].startMs - sumDurations(firstPhrases)),
  );
  return [
    ...spreadOverPhrases(words.slice(0, wordIndex), firstPhrases),
    ...spreadOverPhrases(words.slice(wordIndex), phrases.slice(phraseIndex)),
  ];
}

/** Times `words` over the speech in 16 kHz `samples`, and drops their punctuation. Returns none for silence. */
export function spreadWords(
  words: string[],
  samples: Float32Array,
): TimedWord[] {
  const phrases = findPhrases(samples);
  return words.length === 0 || phrases.length === 0
    ? []
    : spreadOverPhrases(words, phrases).map(word => ({
        ...word,
        text: splitWords(word.text).join(' '),
      }));
}
