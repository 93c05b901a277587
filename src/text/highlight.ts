import { foldText } from './fold';

/** Combining marks, and the vowel and final jamo of a decomposed Hangul syllable. */
const CONTINUATION = /^[\p{M}\u1160-\u11ff]/u;

export interface IndexRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the fewest leading `characters` that fold to at least `foldedLength` code units. */
function countPrefixCharacters(
  characters: string[],
  foldedLength: number,
): number {
  let lowerBound = 0;
  let upperBound = characters.length;
  while (lowerBound < upperBound) {
    const count = Math.floor((lowerBound + upperBound) / 2);
    if (foldText(characters.slice(0, count).join('')).length < foldedLength) {
      lowerBound = count + 1;
    } else {
      upperBound = count;
    }
  }
  return lowerBound;
}

/** Returns the first match of `foldedQuery` as indexes into the unfolded `text`. */
export function findMatchRange(
  text: string,
  foldedQuery: string,
): IndexRange | null {
  const foldedIndex = foldText(text).indexOf(foldedQuery);
  if (foldedQuery === '' || foldedIndex < 0) {
    return null;
  }
  const characters = Array.from(text);
  const startCount = countPrefixCharacters(characters, foldedIndex + 1) - 1;
  let endCount = countPrefixCharacters(
    characters,
    foldedIndex + foldedQuery.length,
  );
  while (CONTINUATION.test(characters[endCount] ?? '')) {
    endCount++;
  }
  return {
    startIndex: characters.slice(0, startCount).join('').length,
    endIndex: characters.slice(0, endCount).join('').length,
  };
}
