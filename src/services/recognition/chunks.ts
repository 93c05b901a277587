import { measureFrameLevels } from '../../audio/levels';
import { ANALYSIS_SAMPLE_RATE, type TimeRange } from '../../types/audio';
import type { AudioDecoder } from '../../types/audioDevices';
import { type ChunkLayout, findPauses, findSplitMs } from './pauses';

/** The transcriber takes at most 50 s. */
const WINDOW_MS = 48000;
/** Ends before the window does, so that the next chunk is never a fragment. */
const SPLIT_RANGE: TimeRange = { startMs: 24000, endMs: 45000 };
const SAMPLES_PER_MS = ANALYSIS_SAMPLE_RATE / 1000;

export interface Chunk extends ChunkLayout {
  samples: Float32Array;
  isLast: boolean;
}

/** Decodes one window from `startMs`, and cuts it at a pause unless it ends the file. */
export async function decodeChunk(
  decoder: AudioDecoder,
  path: string,
  startMs: number,
  fileDurationMs: number,
): Promise<Chunk> {
  const endMs = Math.min(startMs + WINDOW_MS, fileDurationMs);
  const samples = await decoder.decodeRange(
    path,
    { startMs, endMs },
    ANALYSIS_SAMPLE_RATE,
  );
  const levelsDb = measureFrameLevels(samples);
  const pauses = findPauses(levelsDb);
  const decodedMs = Math.floor(samples.length / SAMPLES_PER_MS);
  // The duration of a variable bit rate MP3 is an estimate, so the audio may end early.
  if (endMs === fileDurationMs || decodedMs < SPLIT_RANGE.endMs) {
    return { samples, durationMs: decodedMs, pauses, isLast: true };
  }
  const durationMs = findSplitMs(levelsDb, pauses, SPLIT_RANGE);
  return {
    samples: samples.subarray(0, durationMs * SAMPLES_PER_MS),
    durationMs,
    pauses,
    isLast: false,
  };
}
