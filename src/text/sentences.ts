import type { TimedWord, TimeRange } from '../types/audio';
import type { IndexRange } from './highlight';
import { splitWords } from './tokens';
import { alignWordLists } from './wordAlignment';
import type { WordPair } from './wordPairs';

/** A sentence is absent when less than this share of its words was spoken. */
const MIN_SENTENCE_COVERAGE = 0.5;
/** More unrelated words than this end an occurrence of a sentence. */
const MAX_INSERTED_WORDS = 12;
/** An unpaired word this close to a sentence can be its misheard first or last word. */
const MAX_EDGE_PAUSE_MS = 400;

const TERMINATOR = /([.!?…]+)(["'”’»)\]]*)$/;
const OPENING_PUNCTUATION = /^["'“‘«([]+/;
const NON_FINAL_ABBREVIATION =
  /^(?:Mr|Mrs|Ms|Mx|Dr|Prof|Rev|Gen|Sen|Gov|Capt|Lt|Sgt|Mt|vs|cf|e\.g|i\.e)\.$/i;
const AMBIGUOUS_ABBREVIATION =
  /^(?:[A-HJ-Z]|(?:[A-Za-z]{1,2}\.)+[A-Za-z]|etc|approx|St|Ave|Rd|Jr|Sr|Inc|Ltd|Co|Corp|Dept|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\.$/;
const NUMBER_ABBREVIATION = /^(?:No|Fig|Vol|Ch|pp?)\.$/i;
/** After an ambiguous abbreviation, only these words show that a sentence starts. */
const SENTENCE_STARTER =
  /^(?:The|An?|I|It|He|She|We|They|You|This|That|There|These|Then|But|And|So|My|Our|His|Her|In|If|What|When|Where|Who|Why|How|Do|Is|Are|Please)(?![\w.])/;

/** `tokens` are the whitespace-separated pieces of a sentence so far. */
function isSentenceEnd(tokens: string[], nextToken: string): boolean {
  const token = tokens[tokens.length - 1].replace(OPENING_PUNCTUATION, '');
  const nextWord = nextToken.replace(OPENING_PUNCTUATION, '');
  const [, terminator, closingPunctuation] = TERMINATOR.exec(token) ?? [];
  const isListNumber = tokens.length === 1 && /^\d+\.$/.test(token);
  if (
    !terminator ||
    isListNumber ||
    /^[.!?]+["'”’]*$/.test(nextToken) ||
    NON_FINAL_ABBREVIATION.test(token) ||
    (NUMBER_ABBREVIATION.test(token) && /^\d/.test(nextWord))
  ) {
    return false;
  }
  if (AMBIGUOUS_ABBREVIATION.test(token)) {
    return SENTENCE_STARTER.test(nextWord);
  }
  const isEllipsis = /\.\.|…/.test(terminator) || token === '.';
  if (isEllipsis && /^I\b/.test(nextWord)) {
    return false;
  }
  return !((isEllipsis || closingPunctuation) && /^\p{Ll}/u.test(nextWord));
}

function splitParagraph(paragraph: string): string[] {
  const sentences: string[] = [];
  let sentenceTokens: string[] = [];
  const tokens = paragraph.trim().split(/\s+/);
  tokens.forEach((token, index) => {
    sentenceTokens.push(token);
    const isLastToken = index === tokens.length - 1;
    if (isLastToken || isSentenceEnd(sentenceTokens, tokens[index + 1])) {
      sentences.push(sentenceTokens.join(' '));
      sentenceTokens = [];
    }
  });
  return sentences;
}

/** Returns the sentences of `text`, with single spaces. A blank line ends one; a line break does not. */
export function splitSentences(text: string): string[] {
  return text
    .split(/\n\s*\n|\u2029/)
    .flatMap(splitParagraph)
    .filter(sentence => splitWords(sentence).length > 0);
}

/** Groups the pairs of one sentence by each time that it was spoken. */
function groupOccurrences(pairs: WordPair[]): WordPair[][] {
  const occurrences: WordPair[][] = [];
  pairs.forEach((pair, index) => {
    const occurrence = occurrences[occurrences.length - 1];
    if (
      index === 0 ||
      pair.intendedStart <= occurrence[0].intendedStart ||
      pair.heardStart - pairs[index - 1].heardEnd > MAX_INSERTED_WORDS
    ) {
      occurrences.push([pair]);
    } else {
      occurrence.push(pair);
    }
  });
  return occurrences;
}

/** Returns the first of the most complete occurrences, or null when none is complete enough. */
function findBestOccurrence(
  pairs: WordPair[],
  { startIndex, endIndex }: IndexRange,
): WordPair[] | null {
  const sentencePairs = pairs.filter(
    pair => pair.intendedEnd > startIndex && pair.intendedStart < endIndex,
  );
  let best: WordPair[] | null = null;
  let bestWordCount = 0;
  for (const occurrence of groupOccurrences(sentencePairs)) {
    const wordCount = new Set(
      occurrence.flatMap(pair =>
        listIndexes(pair.intendedStart, pair.intendedEnd),
      ),
    ).size;
    if (wordCount > bestWordCount) {
      best = occurrence;
      bestWordCount = wordCount;
    }
  }
  const coverage = bestWordCount / (endIndex - startIndex);
  return coverage >= MIN_SENTENCE_COVERAGE ? best : null;
}

function listIndexes(startIndex: number, endIndex: number): number[] {
  return Array.from(
    { length: endIndex - startIndex },
    (_, offset) => startIndex + offset,
  );
}

/** Returns, for each of `sentences`, where it is spoken in `words`, or null when it is absent. */
export function findSentenceRanges(
  sentences: string[],
  words: TimedWord[],
): (TimeRange | null)[] {
  const wordsBySentence = sentences.map(splitWords);
  const pairs = alignWordLists({
    heardWords: words.map(({ text }) => text),
    intendedWords: wordsBySentence.flat(),
  });
  const pairedIndexes = new Set(
    pairs.flatMap(pair => listIndexes(pair.heardStart, pair.heardEnd)),
  );

  /** Moves over up to `missingCount` unpaired words, which stand for the sentence's missing ones. */
  function findEdgeWord(
    index: number,
    step: 1 | -1,
    missingCount: number,
  ): TimedWord {
    const neighborIndex = index + step;
    const earlierIndex = Math.min(index, neighborIndex);
    const isMisheardNeighbor =
      missingCount > 0 &&
      neighborIndex in words &&
      !pairedIndexes.has(neighborIndex) &&
      words[earlierIndex + 1].startMs - words[earlierIndex].endMs <=
        MAX_EDGE_PAUSE_MS;
    return isMisheardNeighbor
      ? findEdgeWord(neighborIndex, step, missingCount - 1)
      : words[index];
  }

  let endIndex = 0;
  return wordsBySentence.map(({ length }) => {
    const startIndex = endIndex;
    endIndex += length;
    const occurrence = findBestOccurrence(pairs, { startIndex, endIndex });
    if (!occurrence) {
      return null;
    }
    const first = occurrence[0];
    const last = occurrence[occurrence.length - 1];
    return {
      startMs: findEdgeWord(
        first.heardStart,
        -1,
        first.intendedStart - startIndex,
      ).startMs,
      endMs: findEdgeWord(last.heardEnd - 1, 1, endIndex - last.intendedEnd)
        .endMs,
    };
  });
}
