import { diffArrays } from 'diff';

/** Each diff sees this many tokens a side, which keeps the total cost linear in the speech. */
const DIFF_WINDOW_TOKENS = 8;
const SCORE_WINDOW_TOKENS = 6;
/** A match adds 1 to a chain's score, and each skipped token subtracts this. */
const SKIP_PENALTY = 0.5;
/** A chain ends once its score is this far below its best. */
const MAX_SCORE_DROP = 4;
/** Two tokens in a row match: enough to suggest that the speaker moved in the text. */
const MIN_RESTART_SCORE = 2;
/** Unrelated English rarely reaches this score by chance. */
const CONCLUSIVE_SCORE = 6;
/** Weaker chains count when the speech as a whole scores this well. */
const MIN_SCORE_PER_HEARD_TOKEN = 0.4;
/** A weaker chain also counts when it matches this share of the text. */
const MIN_TEXT_COVERAGE = 0.6;

export interface TokenMatch {
  heardIndex: number;
  intendedIndex: number;
}

interface Candidate extends TokenMatch {
  score: number;
}

interface Chain {
  matches: TokenMatch[];
  score: number;
}

interface Comparison {
  heard: string[];
  intended: string[];
  intendedIndexesByToken: Map<string, number[]>;
}

function indexTokens(tokens: string[]): Map<string, number[]> {
  const indexesByToken = new Map<string, number[]>();
  tokens.forEach((token, index) => {
    const indexes = indexesByToken.get(token) ?? [];
    indexes.push(index);
    indexesByToken.set(token, indexes);
  });
  return indexesByToken;
}

/** Counts the tokens that agree from a match onward. One that is off by one index counts half. */
function scoreMatch(
  { heard, intended }: Comparison,
  heardIndex: number,
  intendedIndex: number,
): number {
  const tokenCount = Math.min(SCORE_WINDOW_TOKENS, heard.length - heardIndex);
  let score = 1;
  for (let offset = 1; offset < tokenCount; offset++) {
    const token = heard[heardIndex + offset];
    const index = intendedIndex + offset;
    if (token === intended[index]) {
      score += 1;
    } else if (token === intended[index - 1] || token === intended[index + 1]) {
      score += 0.5;
    }
  }
  return score;
}

/** Finds where the token at `heardIndex` fits best. A tie goes to the first from `expectedIndex` on. */
function findBestCandidate(
  comparison: Comparison,
  heardIndex: number,
  expectedIndex: number,
): Candidate | null {
  const token = comparison.heard[heardIndex];
  const intendedIndexes = comparison.intendedIndexesByToken.get(token) ?? [];
  let best: Candidate | null = null;
  for (const intendedIndex of intendedIndexes) {
    const score = scoreMatch(comparison, heardIndex, intendedIndex);
    if (
      !best ||
      score > best.score ||
      (score === best.score &&
        best.intendedIndex < expectedIndex &&
        intendedIndex >= expectedIndex)
    ) {
      best = { heardIndex, intendedIndex, score };
    }
  }
  return best;
}

/** Returns null when the speech leaves the text, or continues elsewhere in it. */
function findNextMatch(
  comparison: Comparison,
  previous: TokenMatch,
): TokenMatch | null {
  const { heard, intended } = comparison;
  let heardIndex = previous.heardIndex + 1;
  let intendedIndex = previous.intendedIndex + 1;
  if (heardIndex === heard.length || intendedIndex === intended.length) {
    return null;
  }
  if (heard[heardIndex] === intended[intendedIndex]) {
    return { heardIndex, intendedIndex };
  }
  const changes = diffArrays(
    intended.slice(intendedIndex, intendedIndex + DIFF_WINDOW_TOKENS),
    heard.slice(heardIndex, heardIndex + DIFF_WINDOW_TOKENS),
  );
  for (const { added, removed, count } of changes) {
    if (added) {
      heardIndex += count;
    } else if (removed) {
      intendedIndex += count;
    } else {
      const restartScore =
        findBestCandidate(comparison, previous.heardIndex + 1, 0)?.score ?? 0;
      const isRestart =
        restartScore >= MIN_RESTART_SCORE &&
        restartScore > scoreMatch(comparison, heardIndex, intendedIndex);
      return isRestart ? null : { heardIndex, intendedIndex };
    }
  }
  return null;
}

/** Follows the text from `firstMatch`, and cuts the chain where its score peaks. */
function extendChain(comparison: Comparison, firstMatch: TokenMatch): Chain {
  const matches = [firstMatch];
  let score = 1;
  let best = { score, matchCount: 1 };
  while (best.score - score <= MAX_SCORE_DROP) {
    const previous = matches[matches.length - 1];
    const match = findNextMatch(comparison, previous);
    if (!match) {
      break;
    }
    const distance = Math.max(
      match.heardIndex - previous.heardIndex,
      match.intendedIndex - previous.intendedIndex,
    );
    score += 1 - (distance - 1) * SKIP_PENALTY;
    // A new chain from this match would score higher.
    if (score < 1) {
      break;
    }
    matches.push(match);
    if (score >= best.score) {
      best = { score, matchCount: matches.length };
    }
  }
  return { matches: matches.slice(0, best.matchCount), score: best.score };
}

function dropChanceChains(
  { heard, intended }: Comparison,
  chains: Chain[],
): Chain[] {
  const totalScore = chains.reduce((sum, { score }) => sum + score, 0);
  if (totalScore >= heard.length * MIN_SCORE_PER_HEARD_TOKEN) {
    return chains;
  }
  return chains.filter(
    ({ matches, score }) =>
      score >= CONCLUSIVE_SCORE ||
      matches.length >= intended.length * MIN_TEXT_COVERAGE,
  );
}

/**
 * Returns one chain of matches for each stretch of `heard` that follows
 * `intended`, in heard order. One diff of the whole would not do: a speaker may
 * start anywhere in the text, skip, or say a part again.
 */
export function findTokenChains(
  heard: string[],
  intended: string[],
): TokenMatch[][] {
  const comparison = {
    heard,
    intended,
    intendedIndexesByToken: indexTokens(intended),
  };
  const acceptsSingleMatch = Math.min(heard.length, intended.length) <= 2;
  const chains: Chain[] = [];
  let expectedIndex = 0;
  for (let heardIndex = 0; heardIndex < heard.length; heardIndex++) {
    const candidate = findBestCandidate(comparison, heardIndex, expectedIndex);
    if (!candidate || (candidate.score === 1 && !acceptsSingleMatch)) {
      continue;
    }
    const chain = extendChain(comparison, candidate);
    if (chain.matches.length > 1 || acceptsSingleMatch) {
      const lastMatch = chain.matches[chain.matches.length - 1];
      chains.push(chain);
      heardIndex = lastMatch.heardIndex;
      expectedIndex = lastMatch.intendedIndex + 1;
    }
  }
  return dropChanceChains(comparison, chains).map(({ matches }) => matches);
}
