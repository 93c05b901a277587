import {
  createTokenSequence,
  isWordBoundary,
  type TokenSequence,
} from './spokenTokens';
import { findTokenChains, type TokenMatch } from './tokenChains';
import {
  countHeardWords,
  countIntendedWords,
  createGap,
  createSinglePair,
  isSimilar,
  isSpokenAlike,
  measureSimilarity,
  pairGapWords,
  type WordLists,
  type WordPair,
} from './wordPairs';

/** The most words that count as misheard before a chain's first match or after its last. */
const MAX_EDGE_WORDS = 4;
/** Speech with no matching words is compared by spelling up to this length. */
const MAX_UNMATCHED_WORDS = 8;

export interface AlignedPair extends WordPair {
  isMisheard: boolean;
}

/** Returns the smallest pairs of whole words whose tokens all match. */
function findMatchedPairs(
  chain: TokenMatch[],
  heard: TokenSequence,
  intended: TokenSequence,
): AlignedPair[] {
  const pairs: AlignedPair[] = [];
  let first: TokenMatch | null = null;
  let tokenCount = 0;
  for (const match of chain) {
    const { heardIndex, intendedIndex } = match;
    if (
      isWordBoundary(heard, heardIndex) &&
      isWordBoundary(intended, intendedIndex)
    ) {
      first = match;
      tokenCount = 0;
    }
    tokenCount++;
    if (
      first &&
      first.heardIndex + tokenCount === heardIndex + 1 &&
      first.intendedIndex + tokenCount === intendedIndex + 1 &&
      isWordBoundary(heard, heardIndex + 1) &&
      isWordBoundary(intended, intendedIndex + 1)
    ) {
      pairs.push({
        heardStart: heard.wordIndexes[first.heardIndex],
        heardEnd: heard.wordIndexes[heardIndex] + 1,
        intendedStart: intended.wordIndexes[first.intendedIndex],
        intendedEnd: intended.wordIndexes[intendedIndex] + 1,
        isMisheard: false,
      });
    }
  }
  return pairs;
}

/**
 * Pairs the words of `gap`, which lies before or after a chain. Unless speech
 * and text both end nearby, the speaker may have been saying something else,
 * so only similar words next to the chain count.
 */
function pairEdgeWords(
  lists: WordLists,
  gap: WordPair,
  side: 'before' | 'after',
): WordPair[] {
  const counts = [countHeardWords(gap), countIntendedWords(gap)];
  if (Math.max(...counts) <= MAX_EDGE_WORDS) {
    return pairGapWords(lists, gap);
  }
  const pairs: WordPair[] = [];
  for (let offset = 0; offset < Math.min(...counts, MAX_EDGE_WORDS); offset++) {
    const pair =
      side === 'after'
        ? createSinglePair(gap.heardStart + offset, gap.intendedStart + offset)
        : createSinglePair(
            gap.heardEnd - 1 - offset,
            gap.intendedEnd - 1 - offset,
          );
    if (!isSimilar(lists, pair)) {
      break;
    }
    pairs.push(pair);
  }
  return side === 'after' ? pairs : pairs.reverse();
}

function createWholePair({ heardWords, intendedWords }: WordLists): WordPair {
  return {
    heardStart: 0,
    heardEnd: heardWords.length,
    intendedStart: 0,
    intendedEnd: intendedWords.length,
  };
}

/** Whether the text is one word, and each heard word is an attempt at it and not a part of it. */
function isSingleWordDrill(lists: WordLists): boolean {
  const { heardWords, intendedWords } = lists;
  if (intendedWords.length !== 1) {
    return false;
  }
  return (
    heardWords.length === 1 ||
    (heardWords.every((_, index) =>
      isSimilar(lists, createSinglePair(index, 0)),
    ) &&
      measureSimilarity(lists, createSinglePair(0, 0)) >
        measureSimilarity(lists, { ...createSinglePair(0, 0), heardEnd: 2 }))
  );
}

/** Handles speech in which no word matches, such as "led lolly" for "red lorry". */
function pairUnmatchedSpeech(lists: WordLists): WordPair[] {
  const whole = createWholePair(lists);
  const isShort =
    Math.max(whole.heardEnd, whole.intendedEnd) <= MAX_UNMATCHED_WORDS;
  return isShort && isSimilar(lists, whole) ? pairGapWords(lists, whole) : [];
}

function classifyPair(lists: WordLists, pair: WordPair): AlignedPair {
  return { ...pair, isMisheard: !isSpokenAlike(lists, pair) };
}

/**
 * Pairs heard words with the intended words that they stand for, in heard
 * order. Extra, unrelated and omitted words are in no pair.
 */
export function alignWordLists(lists: WordLists): AlignedPair[] {
  if (isSingleWordDrill(lists)) {
    return lists.heardWords.map((_, index) =>
      classifyPair(lists, createSinglePair(index, 0)),
    );
  }
  const heard = createTokenSequence(lists.heardWords);
  const intended = createTokenSequence(lists.intendedWords);
  const chains = findTokenChains(heard.tokens, intended.tokens)
    .map(chain => findMatchedPairs(chain, heard, intended))
    .filter(chain => chain.length > 0);

  const alignedPairs: AlignedPair[] = [];
  function addPairs(pairs: WordPair[]): void {
    alignedPairs.push(...pairs.map(pair => classifyPair(lists, pair)));
  }

  if (chains.length === 0) {
    addPairs(pairUnmatchedSpeech(lists));
  }
  chains.forEach((chain, chainIndex) => {
    const leadingGap = {
      heardStart: alignedPairs[alignedPairs.length - 1]?.heardEnd ?? 0,
      heardEnd: chain[0].heardStart,
      intendedStart: 0,
      intendedEnd: chain[0].intendedStart,
    };
    addPairs(pairEdgeWords(lists, leadingGap, 'before'));
    chain.forEach((pair, index) => {
      if (index > 0) {
        addPairs(pairGapWords(lists, createGap(chain[index - 1], pair)));
      }
      alignedPairs.push(pair);
    });
    const lastPair = chain[chain.length - 1];
    const trailingGap = {
      heardStart: lastPair.heardEnd,
      heardEnd:
        chains[chainIndex + 1]?.[0].heardStart ?? lists.heardWords.length,
      intendedStart: lastPair.intendedEnd,
      intendedEnd: lists.intendedWords.length,
    };
    addPairs(pairEdgeWords(lists, trailingGap, 'after'));
  });
  return alignedPairs;
}
