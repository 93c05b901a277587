import type { TimedWord, TimeRange } from '../types/audio';

/** Divides `range` among `words` in proportion to their lengths. */
export function divideTimeRange(
  { startMs, endMs }: TimeRange,
  words: string[],
): TimedWord[] {
  const msPerCharacter = (endMs - startMs) / words.join('').length;
  let characterCount = 0;
  return words.map(text => {
    const wordStartMs = Math.round(startMs + characterCount * msPerCharacter);
    characterCount += text.length;
    return {
      text,
      startMs: wordStartMs,
      endMs: Math.round(startMs + characterCount * msPerCharacter),
    };
  });
}
