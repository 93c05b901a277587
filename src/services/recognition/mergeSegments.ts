import { diffArrays } from 'diff';
import type { RecognizedSegment } from '../../types/speechDevices';
import type { ChunkLayout } from './pauses';
import { splitFoldedWords, type Utterance } from './utterances';

/** How far a word may move when the recognizer reports it again. */
const REVISION_TOLERANCE_MS = 300;
/** The share of the earlier words that a result must have to be a revision of them. */
const MIN_REVISION_AGREEMENT = 0.6;

function shiftSegments(
  segments: RecognizedSegment[],
  offsetMs: number,
): RecognizedSegment[] {
  return segments.map(segment => ({
    ...segment,
    startMs: segment.startMs + offsetMs,
  }));
}

function getEndMs(segments: RecognizedSegment[]): number {
  const { startMs, durationMs } = segments[segments.length - 1];
  return startMs + (durationMs ?? 0);
}

function listWords(segments: RecognizedSegment[]): string[] {
  return segments.flatMap(({ text }) => splitFoldedWords(text));
}

function findNearestIndex(
  segments: RecognizedSegment[],
  timeMs: number,
): number {
  const distancesMs = segments.map(({ startMs }) => Math.abs(startMs - timeMs));
  return distancesMs.indexOf(Math.min(...distancesMs));
}

/** Returns the index from which `segments` report `merged` again, or null when they are other speech. */
function findRevisionIndex(
  merged: RecognizedSegment[],
  segments: RecognizedSegment[],
  followsReset: boolean,
): number | null {
  const index = findNearestIndex(merged, segments[0].startMs);
  if (
    Math.abs(merged[index].startMs - segments[0].startMs) >
      REVISION_TOLERANCE_MS ||
    getEndMs(segments) <
      merged[merged.length - 1].startMs - REVISION_TOLERANCE_MS
  ) {
    return null;
  }
  const earlierWords = listWords(merged.slice(index));
  const words = listWords(segments);
  if (followsReset && words.length <= earlierWords.length) {
    return null;
  }
  const commonCount = diffArrays(earlierWords, words).reduce(
    (sum, { added, removed, count }) => (added || removed ? sum : sum + count),
    0,
  );
  return commonCount >= earlierWords.length * MIN_REVISION_AGREEMENT
    ? index
    : null;
}

/** Returns where `segments` would start as the speech after `merged`, or null when the audio has no room. */
function findNextSpeechMs(
  merged: RecognizedSegment[],
  segments: RecognizedSegment[],
  { durationMs, pauses }: ChunkLayout,
): number | null {
  const endMs = getEndMs(merged);
  const lastStartMs = merged[merged.length - 1].startMs;
  const speechMs =
    pauses.find(pause => pause.startMs > lastStartMs && pause.endMs >= endMs)
      ?.endMs ?? endMs;
  const spanMs = getEndMs(segments) - segments[0].startMs;
  const hasRoom =
    speechMs < durationMs &&
    speechMs + spanMs <= durationMs + REVISION_TOLERANCE_MS;
  return hasRoom ? speechMs : null;
}

/**
 * Joins the timed utterances of one chunk. Each one continues the earlier ones,
 * reports some of them again, or is new speech whose times restart from 0.
 */
export function mergeSegments(
  [first, ...laterUtterances]: Utterance[],
  layout: ChunkLayout,
): RecognizedSegment[] {
  let merged = first.segments;
  let offsetMs = 0;
  for (const { segments, followsReset } of laterUtterances) {
    // A result for the whole chunk counts from its start, even after a restart.
    if (findRevisionIndex(merged, segments, followsReset) === 0) {
      merged = segments;
      offsetMs = 0;
      continue;
    }
    const shifted = shiftSegments(segments, offsetMs);
    const revisionIndex = findRevisionIndex(merged, shifted, followsReset);
    if (revisionIndex !== null) {
      merged = [...merged.slice(0, revisionIndex), ...shifted];
      continue;
    }
    if (shifted[0].startMs > merged[merged.length - 1].startMs) {
      merged = [...merged, ...shifted];
      continue;
    }
    const speechMs = findNextSpeechMs(merged, segments, layout);
    if (speechMs !== null) {
      offsetMs = speechMs - segments[0].startMs;
      merged = [...merged, ...shiftSegments(segments, offsetMs)];
      continue;
    }
    // No speech is left for it, so it replaces the words that it overlaps.
    const endMs = getEndMs(shifted);
    merged = [
      ...merged.slice(0, findNearestIndex(merged, shifted[0].startMs)),
      ...shifted,
      ...merged.filter(
        ({ startMs }) =>
          startMs >= endMs && startMs > shifted[shifted.length - 1].startMs,
      ),
    ];
  }
  return merged;
}
