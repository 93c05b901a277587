import type { TimedWord } from '../types/audio';
import { splitWords } from './tokens';
import { alignWordLists } from './wordAlignment';
import { divideTimeRange } from './wordTiming';

export type ChipWord = TimedWord & {
  /** What the recognizer heard in place of `text`, or null when it agrees. */
  heardText: string | null;
};

/**
 * Returns the chips for `recognizedWords`. Words that stand for words of
 * `intendedText` take its spelling, and all others show as recognized.
 */
export function alignToIntendedText(
  recognizedWords: TimedWord[],
  intendedText: string,
): ChipWord[] {
  const heardWords = recognizedWords.map(({ text }) => text);
  const intendedWords = splitWords(intendedText);
  const chips: ChipWord[] = [];
  function addChips(words: TimedWord[], heardText: string | null): void {
    for (const { text, startMs, endMs } of words) {
      chips.push({ text, startMs, endMs, heardText });
    }
  }

  let nextHeardIndex = 0;
  for (const pair of alignWordLists({ heardWords, intendedWords })) {
    const { heardStart, heardEnd, intendedStart, intendedEnd } = pair;
    addChips(recognizedWords.slice(nextHeardIndex, heardStart), null);
    const range = {
      startMs: recognizedWords[heardStart].startMs,
      endMs: recognizedWords[heardEnd - 1].endMs,
    };
    addChips(
      divideTimeRange(range, intendedWords.slice(intendedStart, intendedEnd)),
      pair.isMisheard ? heardWords.slice(heardStart, heardEnd).join(' ') : null,
    );
    nextHeardIndex = heardEnd;
  }
  addChips(recognizedWords.slice(nextHeardIndex), null);
  return chips;
}
