import { foldText } from '../../text/fold';
import { splitWords } from '../../text/tokens';
import type {
  RecognitionResult,
  RecognizedSegment,
} from '../../types/speechDevices';

/** A result that is worth keeping. It may still repeat earlier ones. */
export interface Utterance {
  text: string;
  /** Empty when the result has no usable times. */
  segments: RecognizedSegment[];
  /** The partial results before it started over, so it is new speech even where it repeats words. */
  followsReset: boolean;
}

export function splitFoldedWords(text: string): string[] {
  return splitWords(foldText(text));
}

function hasNonzeroTimes({ segments }: RecognitionResult): boolean {
  return segments.some(
    ({ startMs, durationMs }) => startMs > 0 || (durationMs ?? 0) > 0,
  );
}

function createUtterance(
  result: RecognitionResult,
  allResults: RecognitionResult[],
  followsReset: boolean,
): Utterance {
  const { text, segments } = result;
  // One Android word at 0 ms looks like missing times, unless other results have times.
  const isLoneStartTime =
    segments.length === 1 && segments[0].durationMs === null;
  const hasTimes = isLoneStartTime
    ? allResults.some(hasNonzeroTimes)
    : hasNonzeroTimes(result);
  return {
    text: text.trim(),
    segments: hasTimes
      ? segments.filter(segment => splitWords(segment.text).length > 0)
      : [],
    followsReset,
  };
}

/** Whether `next` lost so much of `previous` that the recognizer must have started over. */
function isReset(
  previous: RecognitionResult,
  next: RecognitionResult,
): boolean {
  return splitWords(next.text).length * 2 <= splitWords(previous.text).length;
}

/** Returns the complete results, or without any the last partial result before each reset. */
export function selectUtterances(allResults: RecognitionResult[]): Utterance[] {
  const results = allResults.filter(({ text }) => splitWords(text).length > 0);
  if (!results.some(({ isComplete }) => isComplete)) {
    return results
      .filter(
        (result, index) =>
          index === results.length - 1 || isReset(result, results[index + 1]),
      )
      .map(result => createUtterance(result, results, true));
  }
  const utterances: Utterance[] = [];
  let followsReset = false;
  results.forEach((result, index) => {
    const previous = results[index - 1];
    if (result.isComplete) {
      utterances.push(createUtterance(result, results, followsReset));
      followsReset = false;
    } else if (previous?.isComplete) {
      followsReset = isReset(previous, result);
    }
  });
  return utterances;
}
