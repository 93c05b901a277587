import { splitWords } from '../../text/tokens';
import { divideTimeRange } from '../../text/wordTiming';
import type { TimedWord } from '../../types/audio';
import type {
  RecognitionResult,
  RecognizedSegment,
} from '../../types/speechDevices';
import { mergeSegments } from './mergeSegments';
import type { ChunkLayout } from './pauses';
import {
  selectUtterances,
  splitFoldedWords,
  type Utterance,
} from './utterances';

/** Keeps a word audible when the recognizer gives it no duration. */
const MIN_WORD_MS = 30;
/** A recognizer ends an utterance only after a pause at least this long. */
const MIN_UTTERANCE_PAUSE_MS = 400;

export type RecognizedWord = TimedWord & { confidence: number | null };

/** No speech is "timed" with no words. "untimed" means that the recognizer gave text without times. */
export type Recognition =
  | { kind: 'timed'; words: RecognizedWord[] }
  | { kind: 'untimed'; text: string };

/** Returns the words of `text` in a form whose substrings are whole-word runs. */
function createWordKey(text: string): string {
  return ` ${splitFoldedWords(text).join(' ')} `;
}

function joinTexts(items: { text: string }[]): string {
  return items.map(({ text }) => text).join(' ');
}

function countSpeechRanges({ durationMs, pauses }: ChunkLayout): number {
  const innerPauses = pauses.filter(
    ({ startMs, endMs }) =>
      startMs > 0 &&
      endMs < durationMs &&
      endMs - startMs >= MIN_UTTERANCE_PAUSE_MS,
  );
  return innerPauses.length + 1;
}

/** Without times, only a reset or the audio tells a repeated result from repeated speech. */
function mergeTexts(utterances: Utterance[], layout: ChunkLayout): string {
  let kept: Utterance[] = [];
  for (const utterance of utterances) {
    const key = createWordKey(utterance.text);
    const keptKey = createWordKey(joinTexts(kept));
    const isNewSpeech =
      utterance.followsReset || countSpeechRanges(layout) > kept.length;
    const isCumulative =
      key.startsWith(keptKey) &&
      (kept.length > 1 || (key !== keptKey && !utterance.followsReset));
    if (isCumulative) {
      kept = [utterance];
    } else if (isNewSpeech || !keptKey.endsWith(key)) {
      kept.push(utterance);
    }
  }
  return joinTexts(kept);
}

/** Splits multi-word segments, and ends a segment without a duration at the next word or pause. */
function convertToWords(
  segments: RecognizedSegment[],
  { durationMs: chunkMs, pauses }: ChunkLayout,
): RecognizedWord[] {
  let previousEndMs = 0;
  return segments.flatMap((segment, index) => {
    const startMs = Math.min(Math.max(segment.startMs, previousEndMs), chunkMs);
    const reportedEndMs = segment.durationMs
      ? segment.startMs + segment.durationMs
      : pauses.find(pause => pause.startMs > startMs)?.startMs ?? chunkMs;
    const nextStartMs = segments[index + 1]?.startMs ?? chunkMs;
    const endMs = Math.min(
      Math.max(Math.min(reportedEndMs, nextStartMs), startMs + MIN_WORD_MS),
      chunkMs,
    );
    previousEndMs = endMs;
    return divideTimeRange({ startMs, endMs }, splitWords(segment.text)).map(
      word => ({ ...word, confidence: segment.confidence }),
    );
  });
}

/** Turns the raw results for one chunk into its words, with times from the chunk's start. */
export function mergeResults(
  results: RecognitionResult[],
  layout: ChunkLayout,
): Recognition {
  const utterances = selectUtterances(results);
  const timed = utterances.filter(({ segments }) => segments.length > 0);
  const words =
    timed.length > 0
      ? convertToWords(mergeSegments(timed, layout), layout)
      : [];
  const timedKey = createWordKey(joinTexts(words));
  const hasUntimedWords = utterances.some(
    ({ text, segments }) =>
      segments.length === 0 && !timedKey.includes(createWordKey(text)),
  );
  return hasUntimedWords
    ? { kind: 'untimed', text: mergeTexts(utterances, layout) }
    : { kind: 'timed', words };
}

/** Appends the recognition of the chunk at `offsetMs`. One untimed chunk makes the whole untimed, so no word is lost. */
export function appendRecognition(
  earlier: Recognition,
  next: Recognition,
  offsetMs: number,
): Recognition {
  if (earlier.kind === 'timed' && next.kind === 'timed') {
    const shiftedWords = next.words.map(word => ({
      ...word,
      startMs: word.startMs + offsetMs,
      endMs: word.endMs + offsetMs,
    }));
    return { kind: 'timed', words: [...earlier.words, ...shiftedWords] };
  }
  const texts = [earlier, next].map(recognition =>
    recognition.kind === 'timed'
      ? joinTexts(recognition.words)
      : recognition.text,
  );
  return { kind: 'untimed', text: texts.join(' ').trim() };
}
