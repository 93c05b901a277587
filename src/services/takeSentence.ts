import { memoizeByReference } from '../storage/memoize';
import { foldText } from '../text/fold';
import { splitSentences } from '../text/sentences';
import { splitWords } from '../text/tokens';
import type { Recording, Topic } from '../types/records';

/** The index of the sentence that a take covers. "edited" is a sentence that the text no longer has. */
export type TakeSentence = number | 'whole_text' | 'edited';

/** Ignores case and punctuation, so that correcting them keeps a sentence's takes. */
function getSentenceKey(sentence: string): string {
  return splitWords(foldText(sentence)).join(' ');
}

export const listSentences = memoizeByReference(({ text }: Topic): string[] =>
  splitSentences(text),
);

const listSentenceKeys = memoizeByReference((topic: Topic): string[] =>
  listSentences(topic).map(getSentenceKey),
);

const getTakeKey = memoizeByReference(({ sentenceText }: Recording) =>
  sentenceText === null ? null : getSentenceKey(sentenceText),
);

export function findTakeSentence(topic: Topic, take: Recording): TakeSentence {
  const takeKey = getTakeKey(take);
  if (takeKey === null) {
    return 'whole_text';
  }
  const keys = listSentenceKeys(topic);
  const { sentenceIndex = 0 } = take;
  const index =
    keys[sentenceIndex] === takeKey ? sentenceIndex : keys.indexOf(takeKey);
  if (index < 0) {
    return 'edited';
  }
  return keys.length > 1 ? index : 'whole_text';
}

/** Returns null unless the take covers one sentence of the current text. */
export function findTakeSentenceIndex(
  topic: Topic,
  take: Recording,
): number | null {
  const sentence = findTakeSentence(topic, take);
  return typeof sentence === 'number' ? sentence : null;
}
