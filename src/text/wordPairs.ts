import { diffChars } from 'diff';
import { getSpokenTokens } from './spokenTokens';

/** At this share of common letters, one word is taken for a mishearing of the other. */
const MIN_SIMILARITY = 0.55;

/** The [heard, intended] word counts that one mishearing can have. */
const PAIR_SIZES = [
  [1, 1],
  [2, 1],
  [1, 2],
  [3, 1],
  [1, 3],
];

/** The heard words that stand for some intended words. End indexes are exclusive. */
export interface WordPair {
  heardStart: number;
  heardEnd: number;
  intendedStart: number;
  intendedEnd: number;
}

export interface WordLists {
  heardWords: string[];
  intendedWords: string[];
}

function getSpokenForms(
  { heardWords, intendedWords }: WordLists,
  pair: WordPair,
): string[] {
  return [
    heardWords.slice(pair.heardStart, pair.heardEnd),
    intendedWords.slice(pair.intendedStart, pair.intendedEnd),
  ].map(words =>
    words
      .flatMap(getSpokenTokens)
      .join(' ')
      .replace(/(hundred|thousand) and /g, '$1 ')
      .replace(/^a (?=hundred|thousand|million)/, 'one '),
  );
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

export function countHeardWords(pair: WordPair): number {
  return pair.heardEnd - pair.heardStart;
}

export function countIntendedWords(pair: WordPair): number {
  return pair.intendedEnd - pair.intendedStart;
}

/** Whether the two sides differ only in writing, as "105" and "a hundred and five" or "email" and "e-mail" do. */
export function isSpokenAlike(lists: WordLists, pair: WordPair): boolean {
  const [heardForm, intendedForm] = getSpokenForms(lists, pair);
  return countHeardWords(pair) === 1 && countIntendedWords(pair) === 1
    ? removeSpaces(heardForm) === removeSpaces(intendedForm)
    : heardForm === intendedForm;
}

/** Returns the share of letters that the two sides have in common, from 0 to 1. */
export function measureSimilarity(lists: WordLists, pair: WordPair): number {
  const [heardForm, intendedForm] = getSpokenForms(lists, pair).map(
    removeSpaces,
  );
  const commonCount = diffChars(heardForm, intendedForm).reduce(
    (sum, { added, removed, count }) => (added || removed ? sum : sum + count),
    0,
  );
  return (2 * commonCount) / (heardForm.length + intendedForm.length || 1);
}

export function isSimilar(lists: WordLists, pair: WordPair): boolean {
  return measureSimilarity(lists, pair) >= MIN_SIMILARITY;
}

export function createSinglePair(
  heardIndex: number,
  intendedIndex: number,
): WordPair {
  return {
    heardStart: heardIndex,
    heardEnd: heardIndex + 1,
    intendedStart: intendedIndex,
    intendedEnd: intendedIndex + 1,
  };
}

/** Returns the words after `previous` and before `next`. */
export function createGap(previous: WordPair, next: WordPair): WordPair {
  return {
    heardStart: previous.heardEnd,
    heardEnd: next.heardStart,
    intendedStart: previous.intendedEnd,
    intendedEnd: next.intendedStart,
  };
}

function listCandidatePairs(gap: WordPair): WordPair[] {
  const pairs: WordPair[] = [];
  for (const [heardCount, intendedCount] of PAIR_SIZES) {
    const lastHeardStart = gap.heardEnd - heardCount;
    const lastIntendedStart = gap.intendedEnd - intendedCount;
    for (let heard = gap.heardStart; heard <= lastHeardStart; heard++) {
      for (let index = gap.intendedStart; index <= lastIntendedStart; index++) {
        pairs.push({
          heardStart: heard,
          heardEnd: heard + heardCount,
          intendedStart: index,
          intendedEnd: index + intendedCount,
        });
      }
    }
  }
  return pairs;
}

/**
 * Pairs the words of a short `gap` between matches. Where the counts differ,
 * spelling decides which words were split, joined, added or omitted.
 */
export function pairGapWords(lists: WordLists, gap: WordPair): WordPair[] {
  const heardCount = countHeardWords(gap);
  const intendedCount = countIntendedWords(gap);
  if (heardCount <= 0 || intendedCount <= 0) {
    return [];
  }
  if (heardCount === intendedCount) {
    return Array.from({ length: heardCount }, (_, offset) =>
      createSinglePair(gap.heardStart + offset, gap.intendedStart + offset),
    );
  }
  if (isSpokenAlike(lists, gap)) {
    return [gap];
  }
  const { pair, similarity } = listCandidatePairs(gap)
    .map(candidate => ({
      pair: candidate,
      similarity: measureSimilarity(lists, candidate),
    }))
    .reduce((best, next) => (next.similarity > best.similarity ? next : best));
  if (similarity < MIN_SIMILARITY) {
    // Two words for one or one for two needs no evidence from spelling.
    if (heardCount + intendedCount === 3) {
      return [gap];
    }
    if (Math.abs(heardCount - intendedCount) > 1) {
      return [];
    }
  }
  return [
    ...pairGapWords(lists, {
      ...gap,
      heardEnd: pair.heardStart,
      intendedEnd: pair.intendedStart,
    }),
    pair,
    ...pairGapWords(lists, {
      ...gap,
      heardStart: pair.heardEnd,
      intendedStart: pair.intendedEnd,
    }),
  ];
}
