import { findMatchRange } from '../../text/highlight';

/** About one line of a row on a small phone. A longer prefix could push the match out of view. */
const MAX_PREFIX_LENGTH = 30;
/** What remains of a longer prefix. */
const LEADING_CONTEXT_LENGTH = 20;
/** More than two lines hold, so that the row's own ellipsis ends the text. */
const TRAILING_CONTEXT_LENGTH = 160;

export interface Snippet {
  prefix: string;
  match: string;
  suffix: string;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function shortenPrefix(prefix: string): string {
  const characters = Array.from(prefix);
  if (characters.length <= MAX_PREFIX_LENGTH) {
    return prefix;
  }
  const context = characters.slice(-LEADING_CONTEXT_LENGTH).join('');
  return `…${context.slice(context.indexOf(' ') + 1)}`;
}

/** Returns the first match with the text around it on one line, or null when `text` has no match. */
export function createSnippet(
  text: string,
  foldedQuery: string,
): Snippet | null {
  const line = collapseWhitespace(text);
  const range = findMatchRange(line, foldedQuery);
  if (!range) {
    return null;
  }
  const { startIndex, endIndex } = range;
  return {
    prefix: shortenPrefix(line.slice(0, startIndex)),
    match: line.slice(startIndex, endIndex),
    suffix: line.slice(endIndex, endIndex + TRAILING_CONTEXT_LENGTH),
  };
}
