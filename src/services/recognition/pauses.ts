import { LEVEL_FRAME_MS } from '../../audio/levels';
import type { TimeRange } from '../../types/audio';

/** Longer than the closure of a stop consonant inside a word. */
const MIN_PAUSE_MS = 150;
const NOISE_FLOOR_PERCENTILE = 0.05;
const NOISE_MARGIN_DB = 6;
/** Relative to the loudest frame: quieter than the first is silence, louder than the second is speech. */
const SILENCE_BELOW_PEAK_DB = 35;
const SPEECH_BELOW_PEAK_DB = 15;

/** The pauses of one chunk. Times count from its start. */
export interface ChunkLayout {
  durationMs: number;
  pauses: TimeRange[];
}

function getSilenceThresholdDb(levelsDb: Float32Array): number {
  const sortedDb = levelsDb.slice().sort();
  const floorDb =
    sortedDb[Math.floor(sortedDb.length * NOISE_FLOOR_PERCENTILE)];
  const peakDb = sortedDb[sortedDb.length - 1];
  return Math.min(
    Math.max(floorDb + NOISE_MARGIN_DB, peakDb - SILENCE_BELOW_PEAK_DB),
    peakDb - SPEECH_BELOW_PEAK_DB,
  );
}

/** Returns the silences in order, judged by the audio's own levels. */
export function findPauses(levelsDb: Float32Array): TimeRange[] {
  const thresholdDb = getSilenceThresholdDb(levelsDb);
  const pauses: TimeRange[] = [];
  let startMs = 0;
  for (let frame = 0; frame <= levelsDb.length; frame++) {
    if (frame === levelsDb.length || levelsDb[frame] >= thresholdDb) {
      const endMs = frame * LEVEL_FRAME_MS;
      if (endMs - startMs >= MIN_PAUSE_MS) {
        pauses.push({ startMs, endMs });
      }
      startMs = endMs + LEVEL_FRAME_MS;
    }
  }
  return pauses;
}

/** Returns the middle of the longest pause within `range`, or without one its quietest frame. */
export function findSplitMs(
  levelsDb: Float32Array,
  pauses: TimeRange[],
  range: TimeRange,
): number {
  let splitMs: number | null = null;
  let longestMs = 0;
  for (const pause of pauses) {
    const startMs = Math.max(pause.startMs, range.startMs);
    const endMs = Math.min(pause.endMs, range.endMs);
    if (endMs - startMs > 0 && endMs - startMs >= longestMs) {
      longestMs = endMs - startMs;
      splitMs = (startMs + endMs) / 2;
    }
  }
  if (splitMs !== null) {
    return splitMs;
  }
  const rangeLevelsDb = levelsDb.subarray(
    range.startMs / LEVEL_FRAME_MS,
    range.endMs / LEVEL_FRAME_MS,
  );
  const quietestFrame = rangeLevelsDb.lastIndexOf(Math.min(...rangeLevelsDb));
  return range.startMs + quietestFrame * LEVEL_FRAME_MS;
}
