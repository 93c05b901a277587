import { straightenApostrophes } from './fold';
import { splitWords } from './tokens';

/** Returns the YouGlish page for `phrase`, or null when it has no words. */
export function createVideoSearchUrl(phrase: string): string | null {
  const query = splitWords(straightenApostrophes(phrase)).join(' ');
  return query === ''
    ? null
    : `https://youglish.com/pronounce/${encodeURIComponent(query)}/english`;
}
