import type { IndexRange } from './highlight';
import { createTokenSequence, isWordBoundary } from './spokenTokens';

/**
 * Returns every run of whole `words` that is spoken as `phraseWords`, in order.
 * Runs may overlap, so that any selection is among the runs of its own words.
 */
export function findWordRuns(
  words: string[],
  phraseWords: string[],
): IndexRange[] {
  const phraseTokens = createTokenSequence(phraseWords).tokens;
  if (phraseTokens.length === 0) {
    return [];
  }
  const sequence = createTokenSequence(words);
  const { tokens, wordIndexes } = sequence;
  const runs: IndexRange[] = [];
  let startIndex = tokens.indexOf(phraseTokens[0]);
  while (startIndex >= 0) {
    const endIndex = startIndex + phraseTokens.length;
    const candidateTokens = tokens.slice(startIndex, endIndex);
    if (
      phraseTokens.every((token, index) => token === candidateTokens[index]) &&
      isWordBoundary(sequence, startIndex) &&
      isWordBoundary(sequence, endIndex)
    ) {
      runs.push({
        startIndex: wordIndexes[startIndex],
        endIndex: wordIndexes[endIndex - 1] + 1,
      });
    }
    startIndex = tokens.indexOf(phraseTokens[0], startIndex + 1);
  }
  return runs;
}
